import { addSeconds } from "date-fns/addSeconds";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { distanceText } from "@passport/core/geo/distanceText";
import { StatTile } from "@/component/common/StatTile";
import { selectRoute, selectWay } from "@/store/drive/driveSlice";
import { useAppSelector } from "@/store/hooks";
import { selectUnits } from "@/store/profile/profile";
import { durationText, routeKindText } from "./routeText";

/** 45 mph, on a road a quarter longer than the straight line. */
const STRAIGHT_LINE_MPS = 16;

const etaText = (seconds: number): string => {
  const eta = addSeconds(Date.now(), seconds);
  return format(eta, isToday(eta) ? "p" : "EEE p");
};

export const TripTiles = (): ReactNode => {
  const { t } = useTranslation("drive");
  const way = useAppSelector(selectWay);
  const route = useAppSelector(selectRoute);
  const units = useAppSelector(selectUnits);
  const tiles: [label: string, value: string][] = !way
    ? [
        [t("tiles.distance"), t("tiles.unknown")],
        [t("tiles.eta"), t("tiles.unknown")],
      ]
    : way.kind === "straightLine"
      ? [
          [t("tiles.straightLine"), distanceText(way.distanceM, units)],
          [t("tiles.roughEta"), etaText(way.distanceM / STRAIGHT_LINE_MPS)],
        ]
      : [
          [route ? routeKindText(route) : t("tiles.distance"), distanceText(way.outlook.remainingM, units)],
          [t("tiles.etaIn", { duration: durationText(way.outlook.remainingS) }), etaText(way.outlook.remainingS)],
        ];
  return (
    <View className="flex-row gap-3">
      {tiles.map(([label, value], index) => (
        <StatTile key={index} label={label} value={value} />
      ))}
    </View>
  );
};
