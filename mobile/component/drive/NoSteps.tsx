import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { Stop } from "@passport/core/wire/stops";
import { Pill } from "@/component/common/Pill";
import { Text } from "@/component/common/Text";
import { routeWanted, selectRouteRequest } from "@/store/drive/driveSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { LocationOffer } from "./LocationOffer";
import { WayBanner } from "./WayBanner";

interface NoStepsProps {
  target: Stop;
}

export const NoSteps = ({ target }: NoStepsProps): ReactNode => {
  const { t } = useTranslation(["drive", "common"]);
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(selectRouteRequest) === "failed";
  return (
    <ScrollView tabIndex={0} contentContainerClassName="py-2">
      <WayBanner target={target} />
      <View className="gap-4 px-4 py-2">
        <LocationOffer />
        {hasFailed && (
          <>
            <Text>{t("steps.unavailableHint", { stopName: target.name })}</Text>
            <Pill label={t("common:retry")} onPress={() => dispatch(routeWanted())} />
          </>
        )}
      </View>
    </ScrollView>
  );
};
