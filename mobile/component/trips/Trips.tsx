import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { Pill } from "@/component/common/Pill";
import { Screen } from "@/component/common/Screen";
import { useAppSelector } from "@/store/hooks";
import { selectTrips } from "@/store/trips/tripSelectors";
import { TripRow } from "./TripRow";

export const Trips = ({ navigation }: ScreenProps<"Trips">): ReactNode => {
  const { t } = useTranslation("trips");
  const trips = useAppSelector(selectTrips);
  return (
    <Screen
      title={t("title")}
      footer={<Pill icon="plus" label={t("setup.title")} onPress={() => navigation.navigate("TripSetup")} />}
    >
      {trips.length === 0 && <EmptyState picture={<Animation name="passport" size={200} />} title={t("empty")} />}
      {trips.map((trip, index) => (
        <TripRow key={trip.id} trip={trip} ordinal={index + 1} />
      ))}
    </Screen>
  );
};
