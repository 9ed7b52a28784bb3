import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MessageProps } from "./Message";
import { Pill } from "./Pill";
import { ResultCard } from "./ResultCard";
import { SideBySide } from "./SideBySide";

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
  return (
    <ResultCard {...card} onDismiss={onCancel}>
      {children}
      <View className="mt-2">
        <SideBySide>
          <Pill label={cancelLabel ?? t("cancel")} kind="neutral" onPress={onCancel} className="flex-1" />
          <Pill
            label={confirmLabel}
            kind={danger ? "danger" : "primary"}
            busy={busy}
            onPress={onConfirm}
            className="flex-1"
          />
        </SideBySide>
      </View>
    </ResultCard>
  );
};
