import type { PublicProfile } from "@passport/core/wire/social";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stamp } from "@/component/stamp/Stamp";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { useAppSelector } from "@/store/hooks";
import { dayText } from "@/utils/dayText";
import { SharedGrid } from "./SharedGrid";

// Noon in UTC falls on the same day in every time zone of the route.
const instantOn = (day: string): string => `${day}T12:00:00Z`;

interface SharedStampsProps {
  stamps: NonNullable<PublicProfile["stamps"]>;
}

export const SharedStamps = ({ stamps }: SharedStampsProps): ReactNode => {
  const { t } = useTranslation("social");
  const stops = useAppSelector(selectStopsById);
  return (
    <SharedGrid title={t("traveler.stampsLabel")} none={t("traveler.noStamps")}>
      {stamps.flatMap(({ stopId, date }) => {
        const stop = stops[stopId];
        if (!stop) return [];
        const label = t("traveler.stamp", { name: stop.name, date: dayText(date) });
        return (
          <View key={stopId} accessible role="img" aria-label={label} className="w-1/2 items-center py-1">
            <Stamp stop={stop} size={140} stampedAt={instantOn(date)} />
          </View>
        );
      })}
    </SharedGrid>
  );
};
