import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import type { MessageProps } from "./Message";
import { Pill } from "./Pill";
import { ResultCard } from "./ResultCard";

interface QuestionProps extends MessageProps {
  visible: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Between the message and the pills, such as an error. */
  children?: ReactNode;
}

export const Question = (question: QuestionProps): ReactNode => {
  const { confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel, children, ...card } = question;
  const { t } = useTranslation();
  const stacked = useWindowDimensions().fontScale > TEXT_GROWTH.inColumn;
  const share = stacked ? "" : "flex-1";
  return (
    <ResultCard {...card} onDismiss={onCancel}>
      {children}
      <View className={`mt-2 gap-3 ${stacked ? "flex-col" : "flex-row"}`}>
        <Pill label={cancelLabel ?? t("cancel")} kind="neutral" onPress={onCancel} className={share} />
        <Pill
          label={confirmLabel}
          kind={danger ? "danger" : "primary"}
          busy={busy}
          onPress={onConfirm}
          className={share}
        />
      </View>
    </ResultCard>
  );
};
