import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorLine } from "@/component/common/ErrorLine";
import { LinkRow } from "@/component/common/LinkRow";
import { Question } from "@/component/common/Question";
import { deleteAccount } from "@/store/session/sessionCommands";
import { useShownCommand } from "./useShownCommand";

export const DeleteAccountRow = (): ReactNode => {
  const { t } = useTranslation(["privacy", "common"]);
  const [asking, setAsking] = useState(false);
  const { busy, error, run, clearError } = useShownCommand(deleteAccount);
  // A request that is on its way cannot be taken back, so Cancel must not seem to.
  const cancel = (): void => {
    if (busy) return;
    setAsking(false);
    clearError();
  };
  return (
    <>
      <LinkRow danger icon="trash-can-outline" label={t("deletion.label")} onPress={() => setAsking(true)} />
      <Question
        danger
        visible={asking}
        busy={busy}
        title={t("deletion.question")}
        message={t("deletion.message")}
        confirmLabel={t("common:delete")}
        onCancel={cancel}
        onConfirm={run}
      >
        <ErrorLine message={error} />
      </Question>
    </>
  );
};
