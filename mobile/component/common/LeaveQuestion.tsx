import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Question } from "./Question";

interface LeaveQuestionProps {
  unsaved: boolean;
}

/** Asks before a screen that holds unsaved words is left, by the chevron, a swipe or Android's back button. */
export const LeaveQuestion = ({ unsaved }: LeaveQuestionProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <Question
      visible={leaving !== null}
      danger
      title={t("leave.title")}
      message={t("leave.message")}
      confirmLabel={t("leave.confirm")}
      cancelLabel={t("leave.stay")}
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
};
