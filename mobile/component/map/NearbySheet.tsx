import { NEARBY_M, nearbyStops } from "@passport/core/catalogue/nearby";
import { distanceText } from "@passport/core/geo/distanceText";
import { createSelector } from "@reduxjs/toolkit";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { selectFix } from "@/store/location/locationSlice";
import { selectUnits } from "@/store/profile/profile";
import type { RootState } from "@/store/store";
import { TEXT_GROWTH } from "@/theme/tokens";
import { IconDisc } from "../common/IconDisc";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";
import type { RouteMapProps } from "./mapProps";
import { NearbyRow } from "./NearbyRow";
import { NoPosition } from "./NoPosition";

type Pins = RouteMapProps["pins"];

const selectNearby = createSelector([selectFix, (_state: RootState, pins: Pins) => pins], (here, pins) => {
  if (!here) return { count: null, rows: [] };
  const { within, nearest } = nearbyStops(pins, here);
  return { count: within.length, rows: (within.length === 0 && nearest ? [nearest] : within).map(({ item }) => item) };
});

interface NearbySheetProps {
  pins: Pins;
}

/** A fix redraws the list only when it changes the stops or their order. */
export const NearbySheet = memo(({ pins }: NearbySheetProps): ReactNode => {
  const { t } = useTranslation("map");
  const units = useAppSelector(selectUnits);
  const largeText = useLargeText();
  const [open, setOpen] = useState(true);
  const count = useAppSelector((state) => selectNearby(state, pins).count);
  const rows = useAppSelector((state) => selectNearby(state, pins).rows, shallowEqual);
  const reach = distanceText(NEARBY_M, units);

  return (
    <View
      testID="nearby"
      className={`rounded-t-sheet border border-b-0 border-quiet bg-page ${largeText ? "max-h-[65%]" : "max-h-[42%]"}`}
    >
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Text variant="heading" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
            {t("nearby.title")}
          </Text>
          {count !== null && (
            <Text variant="detail" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
              {count === 0 ? t("nearby.none", { reach }) : t("nearby.within", { count, reach })}
            </Text>
          )}
        </View>
        <IconDisc icon={open ? "chevron-down" : "chevron-up"} size={32} />
      </Pressable>
      {open && (
        // On a phone a scroll view that may grow stretches its sheet to the limit, however little it holds.
        <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2 px-4 pb-3">
          {count === null && <NoPosition />}
          {count === 0 && <Text variant="label">{t("nearby.nearest")}</Text>}
          {rows.map((pin, index) => (
            <NearbyRow key={pin.stop.id} pin={pin} ordinal={index + 1} />
          ))}
        </ScrollView>
      )}
    </View>
  );
});
