import type { Trip } from "@passport/core/wire/trips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Text } from "@/component/common/Text";
import { GUTTER } from "@/theme/tokens";

interface TripFilterProps {
  trips: readonly Trip[];
  /** Undefined stands for all trips. */
  tripId: string | undefined;
  onChange: (tripId: string | undefined) => void;
}

export const TripFilter = ({ trips, tripId, onChange }: TripFilterProps): ReactNode => {
  const { t } = useTranslation("journal");
  return (
    <View role="radiogroup" aria-label={t("filter")} className="pb-1 pt-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {[{ id: undefined, title: t("allTrips") }, ...trips].map(({ id, title }) => (
          <Pressable
            key={id ?? "all"}
            role="radio"
            aria-checked={id === tripId}
            onPress={() => onChange(id)}
            className={`min-h-11 max-w-56 justify-center rounded-full border px-4 active:opacity-60 ${id === tripId ? "border-primary bg-primary" : "border-outline"}`}
          >
            <Text variant="label" color="title" numberOfLines={1} className="pt-0.5">
              {title}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
};
