import { useEffect, useState } from "react";
import type { PhotoSize } from "@passport/core/wire/photos";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectOffline } from "@/store/sync/syncSlice";
import { photoUri } from "@/store/vault/photoCommands";
import { selectPhotoStatus } from "@/store/vault/uploadStatus";

const LOOK_AGAIN_MS = 15_000;

/** Undefined while it loads, and null while this phone has no such file and cannot fetch it. */
export const usePhotoUri = (photoId: string, size: PhotoSize, wanted = true): string | null | undefined => {
  const dispatch = useAppDispatch();
  // A list recycles its cells, so a result names the photo that it is for.
  const [found, setFound] = useState<{ photoId: string; uri: string | null }>();
  const uri = found?.photoId === photoId ? found.uri : undefined;
  const isShown = Boolean(uri);
  const status = useAppSelector((state) => (isShown ? null : selectPhotoStatus(state, photoId)));
  const offline = useAppSelector((state) => !isShown && selectOffline(state));

  useEffect(() => {
    if (!wanted || isShown) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const look = async (): Promise<void> => {
      const loaded = await dispatch(photoUri(photoId, size));
      if (!isCurrent) return;
      setFound({ photoId, uri: loaded });
      if (!loaded && status === "done" && !offline) timer = setTimeout(() => void look(), LOOK_AGAIN_MS);
    };
    void look();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, photoId, size, wanted, isShown, status, offline]);

  return uri;
};
