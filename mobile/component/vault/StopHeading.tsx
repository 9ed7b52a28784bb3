import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/component/common/Text";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { useAppSelector } from "@/store/hooks";

interface StopHeadingProps {
  stopId: string;
  count: number;
}

export const StopHeading = ({ stopId, count }: StopHeadingProps): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const stop = useAppSelector(selectStopsById)[stopId];
  const place = stop && t("common:place", { town: stop.town, state: stop.state });
  return (
    <View className="pt-3">
      <Text role="heading" variant="heading">
        {stop?.name ?? t("unknownStop")}
      </Text>
      <Text variant="detail">{[place, t("photoCount", { count })].filter(Boolean).join(" • ")}</Text>
    </View>
  );
};
