import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/common/Pill";
import { ResultCard } from "@/component/common/ResultCard";
import { SideBySide } from "@/component/common/SideBySide";

interface DraftQuestionProps {
  unsaved: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

/** Asks what to do with unsaved words when the editor is left, by the chevron, a swipe or Android's back button. */
export const DraftQuestion = ({ unsaved, onKeep, onDiscard }: DraftQuestionProps): ReactNode => {
  const { t } = useTranslation("journal");
  const [asking, setAsking] = useState(false);
  usePreventRemove(unsaved, () => setAsking(true));
  const stay = (): void => setAsking(false);
  const answer = (act: () => void) => (): void => {
    stay();
    act();
  };
  return (
    <ResultCard visible={asking} title={t("leave.title")} message={t("leave.message")} onDismiss={stay}>
      <View className="mt-2">
        <SideBySide>
          <Pill kind="neutral" label={t("leave.discard")} onPress={answer(onDiscard)} className="flex-1" />
          <Pill label={t("leave.keep")} onPress={answer(onKeep)} className="flex-1" />
        </SideBySide>
      </View>
      <Pill small kind="plain" label={t("leave.stay")} onPress={stay} />
    </ResultCard>
  );
};
