import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Stop } from "@passport/core/wire/stops";
import type { ScreenProps } from "@/app/routes";
import { Notice } from "@/component/common/Notice";
import { Pill } from "@/component/common/Pill";
import { Screen } from "@/component/common/Screen";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { selectStampAt } from "@/store/checkin/checkIn";
import { useAppSelector } from "@/store/hooks";
import { selectLocationAccess } from "@/store/location/locationSlice";
import { useLocationWatch } from "@/store/location/useLocationWatch";
import { AlreadyStamped } from "./AlreadyStamped";
import { Approach } from "./Approach";
import { CheckInCard } from "./CheckInCard";
import { LocationNeeded } from "./LocationNeeded";
import { StopToStamp } from "./StopToStamp";
import { useCheckIn } from "./useCheckIn";

interface CheckInAtProps {
  stop: Stop;
  onDone: () => void;
}

const CheckInAt = ({ stop, onDone }: CheckInAtProps): ReactNode => {
  const { t } = useTranslation("checkin");
  const stamp = useAppSelector((state) => selectStampAt(state, stop.id));
  const access = useAppSelector(selectLocationAccess);
  const { checking, result, attempt, dismiss } = useCheckIn(stop);
  useLocationWatch(stamp === null);

  const card = result && (
    <CheckInCard stop={stop} result={result} onRetry={attempt} onDismiss={dismiss} onDone={onDone} />
  );
  if (stamp) {
    // GPS has stopped, so there is nothing live to show behind the card.
    const isNew = checking || result?.kind === "stamped";
    return (
      <Screen title={t("title")}>
        {isNew ? <StopToStamp stop={stop} /> : <AlreadyStamped stop={stop} visit={stamp} onDone={onDone} />}
        {isNew && card}
      </Screen>
    );
  }
  if (access === "denied" || access === "off" || access === "approximate") {
    return (
      <Screen title={t("title")}>
        <LocationNeeded access={access} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      footer={<Pill label={t(checking ? "checking" : "checkIn")} icon="stamper" busy={checking} onPress={attempt} />}
    >
      <StopToStamp stop={stop} />
      <Approach stop={stop} />
      {result?.kind !== "stamped" && card}
    </Screen>
  );
};

export const CheckIn = ({ route, navigation }: ScreenProps<"CheckIn">): ReactNode => {
  const { t } = useTranslation("checkin");
  const stop = useAppSelector((state) => selectStopsById(state)[route.params.stopId]);
  if (stop) return <CheckInAt key={stop.id} stop={stop} onDone={() => navigation.goBack()} />;
  return (
    <Screen title={t("title")}>
      <Notice icon="map-marker-question-outline" title={t("unknownStop.title")} message={t("unknownStop.message")} />
    </Screen>
  );
};
