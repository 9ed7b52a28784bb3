import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { Notice } from "@/component/common/Notice";
import { Question } from "@/component/common/Question";
import { Screen } from "@/component/common/Screen";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { deletePhoto } from "@/store/vault/photoCommands";
import { selectPhoto, selectPhotosAt } from "@/store/vault/vaultSelectors";
import { PhotoDetails } from "./PhotoDetails";
import { PhotoPager } from "./PhotoPager";

export const PhotoViewer = ({ route, navigation }: ScreenProps<"PhotoViewer">): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const run = useReportedCommand();
  const opened = useAppSelector((state) => selectPhoto(state, route.params.photoId));
  const [stopId] = useState(opened?.stopId ?? "");
  const photos = useAppSelector((state) => selectPhotosAt(state, stopId));
  const [shown, setShown] = useState({ id: route.params.photoId, index: 0 });
  const [deletingId, setDeletingId] = useState<string | null>(null);

  // When the photo in view is deleted, here or on another phone, the next one takes its place.
  const found = photos.findIndex(({ id }) => id === shown.id);
  const index = found === -1 ? Math.min(shown.index, photos.length - 1) : found;
  const photo = photos[index];
  if (photo && (photo.id !== shown.id || index !== shown.index)) setShown({ id: photo.id, index });

  if (!photo) {
    const back = { label: t("viewer.back"), onPress: () => navigation.goBack() };
    return (
      <Screen title={t("photos")}>
        <Notice icon="image-off-outline" title={t("viewer.gone")} action={back} />
      </Screen>
    );
  }

  const confirmDeletion = (): void => {
    setDeletingId(null);
    void run(deletePhoto(photo.id)).then((deleted) => deleted && photos.length === 1 && navigation.goBack());
  };

  return (
    <Screen
      title={t("photos")}
      scroll={false}
      action={{ icon: "trash-can-outline", label: t("viewer.delete"), onPress: () => setDeletingId(photo.id) }}
    >
      <PhotoPager photos={photos} index={index} onShow={(id) => setShown({ id, index })} />
      <ScrollView style={{ flexGrow: 0, maxHeight: "50%" }}>
        <PhotoDetails key={photo.id} photo={photo} />
      </ScrollView>
      <Question
        danger
        visible={deletingId === photo.id}
        title={t("viewer.deleteQuestion")}
        message={t(photo.uploadState === "done" ? "viewer.deleteWarning" : "viewer.deleteUnsentWarning")}
        confirmLabel={t("common:delete")}
        onConfirm={confirmDeletion}
        onCancel={() => setDeletingId(null)}
      />
    </Screen>
  );
};
