import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import type { Trip } from "@passport/core/wire/trips";
import { Pill } from "@/component/common/Pill";
import { selectStopsLeftBehind } from "@/store/drive/driveSelectors";
import { useAppSelector } from "@/store/hooks";
import { Offer } from "./Offer";
import { useTripActions } from "./useTripActions";

interface LeftBehindOfferProps {
  trip: Trip;
  onSkipped?: () => void;
  /** Without it the offer cannot be turned down. */
  onKeep?: () => void;
}

/** "Skip it" for a target that was passed, and "Start from here" for someone who joins the route midway. */
export const LeftBehindOffer = ({ trip, onSkipped, onKeep }: LeftBehindOfferProps): ReactNode => {
  const { t } = useTranslation("drive");
  const { skip } = useTripActions();
  const stops = useAppSelector(selectStopsLeftBehind, shallowEqual);
  const [first] = stops;
  if (!first) return null;
  const count = stops.length;
  return (
    <Offer title={t("behind.title", { count, stopName: first.name })} message={t("behind.hint", { count })}>
      {onKeep && <Pill small kind="neutral" label={t("behind.keep", { count })} onPress={onKeep} className="grow" />}
      <Pill small label={t("behind.skip", { count })} onPress={() => skip(trip, stops, onSkipped)} className="grow" />
    </Offer>
  );
};
