import { NEARBY_M, nearbyStops } from "@passport/core/catalogue/nearby";
import { distanceText } from "@passport/core/geo/distanceText";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { selectUnits } from "@/store/profile/profile";
import type { IconName } from "../common/Icon";
import { IconDisc } from "../common/IconDisc";
import { NumberedRow } from "../common/NumberedRow";
import { Text } from "../common/Text";
import type { PinState, RouteMapProps } from "./mapProps";
import { NoPosition } from "./NoPosition";

const ICONS: Record<PinState, IconName> = {
  stamped: "check-decagram",
  skipped: "minus",
  pending: "chevron-right",
  target: "star",
};

export const NearbySheet = ({
  pins,
  here,
  onPressStop,
}: Pick<RouteMapProps, "pins" | "here" | "onPressStop">): ReactNode => {
  const { t } = useTranslation("map");
  const units = useAppSelector(selectUnits);
  const [open, setOpen] = useState(true);
  const { within, nearest } = here ? nearbyStops(pins, here) : { within: [], nearest: undefined };
  const reach = distanceText(NEARBY_M, units);
  const rows = within.length === 0 && nearest ? [nearest] : within;

  return (
    <View testID="nearby" className="max-h-[42%] rounded-t-sheet border border-b-0 border-quiet bg-page">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <Text variant="heading">{t("nearby.title")}</Text>
        <Text variant="detail" className="flex-1">
          {here &&
            (within.length === 0 ? t("nearby.none", { reach }) : t("nearby.within", { count: within.length, reach }))}
        </Text>
        <IconDisc icon={open ? "chevron-down" : "chevron-up"} size={32} />
      </Pressable>
      {open && (
        <ScrollView contentContainerClassName="gap-2 px-4 pb-3">
          {!here && <NoPosition />}
          {rows !== within && <Text variant="label">{t("nearby.nearest")}</Text>}
          {rows.map(({ item: { stop, state }, distanceM }, index) => (
            <NumberedRow
              key={stop.id}
              ordinal={index + 1}
              title={stop.name}
              detail={t(`nearby.row.${state}`, { distance: distanceText(distanceM, units), town: stop.town })}
              active={state === "target"}
              icon={ICONS[state]}
              onPress={() => onPressStop(stop.id)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
};
