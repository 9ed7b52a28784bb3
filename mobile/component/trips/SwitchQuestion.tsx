import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Question } from "@/component/common/Question";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTrip } from "@/store/trips/tripSelectors";

interface SwitchQuestionProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asked before a trip is started while another is active. */
export const SwitchQuestion = (question: SwitchQuestionProps): ReactNode => {
  const { t } = useTranslation("trips");
  const title = useAppSelector(selectActiveTrip)?.title ?? "";
  return (
    <Question
      title={t("switchQuestion.title")}
      message={t("switchQuestion.message", { title })}
      confirmLabel={t("switchQuestion.confirm")}
      {...question}
    />
  );
};
