import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/component/common/LinkRow";
import { Question } from "@/component/common/Question";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { signOut } from "@/store/session/sessionCommands";
import { selectOnlyHereCount } from "@/store/sync/outboxSelectors";

export const SignOutRow = (): ReactNode => {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectOnlyHereCount);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <LinkRow icon="logout" label={t("signOut.label")} onPress={() => setAsking(true)} />
      <Question
        visible={asking}
        danger={count > 0}
        title={t("signOut.question")}
        message={count > 0 ? t("signOut.unsent", { count }) : t("signOut.allSent")}
        confirmLabel={t("signOut.label")}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void dispatch(signOut());
        }}
      />
    </>
  );
};
