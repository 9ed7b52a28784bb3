import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RoundAction } from "@/component/common/RoundAction";
import { AddPhotoDialog } from "./AddPhotoDialog";

interface AddPhotoActionProps {
  stopId: string;
}

export const AddPhotoAction = ({ stopId }: AddPhotoActionProps): ReactNode => {
  const { t } = useTranslation("vault");
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundAction icon="camera-plus-outline" label={t("add.one")} onPress={() => setOpen(true)} />
      {isOpen && <AddPhotoDialog stopId={stopId} onClose={() => setOpen(false)} />}
    </>
  );
};
