import { openSettings } from "expo-linking";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/component/common/Dialog";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Message } from "@/component/common/Message";
import { Pill } from "@/component/common/Pill";
import { StopChoice } from "@/component/passport/StopChoice";
import type { PhotoSource } from "@/services/photos/photoDevice";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addPhotos, type PickEnd } from "@/store/vault/addPhotos";
import { selectStampedStops } from "@/store/vault/vaultSelectors";

interface AddPhotoDialogProps {
  stopId: string;
  /** Lets the traveller pick another of the stamped stops. */
  anyStop?: boolean;
  onClose: () => void;
}

/** It stays up until the picker closes, because iOS drops a picker that opens from a closing dialog. */
export const AddPhotoDialog = ({ stopId: suggested, anyStop, onClose }: AddPhotoDialogProps): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const dispatch = useAppDispatch();
  const [stopId, setStopId] = useState(suggested);
  const [isChoosing, setChoosing] = useState(false);
  const stamped = useAppSelector(selectStampedStops);
  const stop = useAppSelector(selectStopsById)[stopId]?.name ?? t("unknownStop");
  const isStamped = stamped.some(({ id }) => id === stopId);
  const [open, setOpen] = useState<PhotoSource | null>(null);
  const [trouble, setTrouble] = useState<Exclude<PickEnd, "closed"> | null>(null);

  const pick = (source: PhotoSource): void => {
    setOpen(source);
    const onPicked = (end: PickEnd): void => {
      setOpen(null);
      if (end === "closed") onClose();
      else setTrouble(end);
    };
    void dispatch(addPhotos(stopId, source, onPicked));
  };

  const sourcePill = (source: PhotoSource): ReactNode => (
    <Pill
      kind={source === "camera" ? "primary" : "outline"}
      icon={source === "camera" ? "camera-outline" : "image-multiple-outline"}
      label={t(`add.${source}`)}
      busy={open === source}
      disabled={open !== null && open !== source}
      onPress={() => pick(source)}
    />
  );

  const choose = (id: string): void => {
    setStopId(id);
    setChoosing(false);
  };

  // Both steps are one dialog, which iOS need not close and open between them.
  if (isChoosing) {
    const back = (): void => setChoosing(false);
    return (
      <Dialog visible label={t("add.whichStop")} onDismiss={back}>
        <StopChoice onlyStamped title={t("add.whichStop")} onChoose={choose} onClose={back} />
      </Dialog>
    );
  }

  const title = t("add.at", { stop });
  return (
    <Dialog visible label={title} onDismiss={onClose}>
      <Message title={title} message={isStamped ? undefined : t("pick.unstamped")} />
      <ErrorLine message={trouble && t(`pick.${trouble}`)} />
      {trouble === "denied" && (
        <Pill kind="outline" label={t("pick.openSettings")} onPress={() => void openSettings()} />
      )}
      {isStamped && sourcePill("camera")}
      {isStamped && sourcePill("library")}
      {anyStop && stamped.length > 1 && (
        <Pill kind="plain" label={t("add.otherStop")} onPress={() => setChoosing(true)} />
      )}
      <Pill kind="neutral" label={t(isStamped ? "common:cancel" : "common:close")} onPress={onClose} />
    </Dialog>
  );
};
