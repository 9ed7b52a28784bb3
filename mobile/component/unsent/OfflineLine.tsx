import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/component/common/Icon";
import { Text } from "@/component/common/Text";
import { useAppSelector } from "@/store/hooks";
import { selectRefusedCount, selectWaitingCount } from "@/store/sync/outboxSelectors";
import { selectDelayReason, selectOffline } from "@/store/sync/syncSlice";
import { TEXT_GROWTH } from "@/theme/tokens";

/** One quiet line under every header. With something unsent, it leads to the list. */
export const OfflineLine = (): ReactNode => {
  const { t } = useTranslation("unsent");
  const navigation = useContext(NavigationContext);
  const onList = useContext(NavigationRouteContext)?.name === "Unsent";
  const offline = useAppSelector(selectOffline);
  const refused = useAppSelector(selectRefusedCount);
  const delayed = useAppSelector((state) => selectDelayReason(state) !== null);
  // Counted only when it is shown, so that a write that goes straight up redraws nothing.
  const waiting = useAppSelector((state) => (offline || delayed ? selectWaitingCount(state) : 0));
  if (!offline && refused + waiting === 0) return null;

  const color = refused > 0 ? "danger" : "label";
  const offlineWords = waiting > 0 ? t("line.waiting", { count: waiting }) : t("line.offline");
  const words = refused > 0 ? t("line.refused", { count: refused }) : offline ? offlineWords : t("line.delayed");
  const look = `flex-row items-center justify-center gap-2 px-4 py-1 ${refused > 0 ? "bg-dangerFaint" : "bg-pale"}`;
  const line = (
    <>
      <Icon name={refused > 0 ? "alert-circle-outline" : "cloud-off-outline"} size={16} color={color} />
      <Text variant="tag" color={color} maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="shrink pt-0.5">
        {words}
      </Text>
    </>
  );
  if (refused + waiting === 0 || onList) return <View className={look}>{line}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => navigation?.navigate("Unsent")}
      className={`min-h-11 active:opacity-60 ${look}`}
    >
      {line}
      <Icon name="chevron-right" size={16} color={color} />
    </Pressable>
  );
};
