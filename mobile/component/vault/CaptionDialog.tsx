import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CAPTION_MOST, type Photo, photoPatch } from "@passport/core/wire/photos";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Question } from "@/component/common/Question";
import { TextAreaField } from "@/component/common/TextAreaField";
import { useAppDispatch } from "@/store/hooks";
import { editPhoto } from "@/store/vault/photoCommands";

const captionForm = photoPatch.pick({ caption: true }).required();

interface CaptionDialogProps {
  photo: Photo;
  onClose: () => void;
}

export const CaptionDialog = ({ photo, onClose }: CaptionDialogProps): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const dispatch = useAppDispatch();
  const [isLeaving, setLeaving] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(captionForm),
    defaultValues: { caption: photo.caption },
  });
  const { isDirty, isSubmitting, errors } = formState;

  const save = handleSubmit(async ({ caption }) => {
    const outcome = await dispatch(editPhoto(photo.id, { caption: caption.trim() }));
    if (outcome.ok) onClose();
    else setError("root", { message: outcome.message });
  });

  return isLeaving ? (
    <Question
      visible
      danger
      title={t("viewer.discardQuestion")}
      confirmLabel={t("viewer.discard")}
      cancelLabel={t("viewer.keepEditing")}
      onConfirm={onClose}
      onCancel={() => setLeaving(false)}
    />
  ) : (
    <Question
      visible
      title={t(photo.caption ? "viewer.changeCaption" : "viewer.addCaption")}
      confirmLabel={t("common:save")}
      busy={isSubmitting}
      onConfirm={() => void save()}
      onCancel={() => (isDirty ? setLeaving(true) : onClose())}
    >
      <TextAreaField control={control} name="caption" label={t("viewer.caption")} most={CAPTION_MOST} minHeight={112} />
      <ErrorLine message={errors.root?.message} />
    </Question>
  );
};
