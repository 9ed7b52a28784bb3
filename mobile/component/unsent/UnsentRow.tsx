import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OutboxItem } from "@passport/core/sync/outboxItem";
import { NumberedRow } from "@/component/common/NumberedRow";
import { Pill, type PillProps } from "@/component/common/Pill";
import { SideBySide } from "@/component/common/SideBySide";
import { useAppSelector } from "@/store/hooks";
import { selectDelayReason, selectOffline } from "@/store/sync/syncSlice";
import { selectWriteName } from "./writeName";

interface UnsentRowProps {
  item: OutboxItem;
  ordinal: number;
  onRemove: (item: OutboxItem) => void;
}

export const UnsentRow = ({ item, ordinal, onRemove }: UnsentRowProps): ReactNode => {
  const { t } = useTranslation("unsent");
  const navigation = useNavigation();
  const { write } = item;
  const name = useAppSelector((state) => selectWriteName(state, write));
  const offline = useAppSelector(selectOffline);
  const reason = useAppSelector((state) => selectDelayReason(state, item.key));

  const remedy = (): Pick<PillProps, "label" | "onPress"> | null => {
    if (write.kind === "createVisit") {
      return { label: t("earnAgain"), onPress: () => navigation.navigate("CheckIn", { stopId: write.body.stopId }) };
    }
    if (write.kind !== "createEntry" && write.kind !== "updateEntry") return null;
    const entryId = write.kind === "createEntry" ? write.body.id : write.id;
    return { label: t("edit"), onPress: () => navigation.navigate("EntryEditor", { entryId }) };
  };
  const fix = remedy();
  const spoken = (action: string): string => t("onWrite", { action, name });
  const why = offline ? t("why.offline") : reason ? t("why.delayed", { reason }) : t("why.sending");

  return (
    <View className="pb-3">
      {item.state === "refused" ? (
        <NumberedRow ordinal={ordinal} title={name} problem={t("refused", { reason: item.reason })}>
          <SideBySide>
            <Pill
              label={t("remove")}
              spokenLabel={spoken(t("remove"))}
              kind="outline"
              small
              onPress={() => onRemove(item)}
              className="flex-1"
            />
            {fix && <Pill {...fix} spokenLabel={spoken(fix.label)} small className="flex-1" />}
          </SideBySide>
        </NumberedRow>
      ) : (
        <NumberedRow ordinal={ordinal} title={name} detail={why} icon="clock-outline" />
      )}
    </View>
  );
};
