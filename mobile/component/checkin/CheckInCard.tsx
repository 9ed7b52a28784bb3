import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACCURACY_WORST_M } from "@passport/core/checkin/verification";
import { distanceText } from "@passport/core/geo/distanceText";
import { compassPoint } from "@passport/core/geo/position";
import type { Stop } from "@passport/core/wire/stops";
import { Animation } from "@/component/art/Animation";
import { Ornament } from "@/component/common/Ornament";
import { Pill } from "@/component/common/Pill";
import { ResultCard } from "@/component/common/ResultCard";
import { SideBySide } from "@/component/common/SideBySide";
import type { CheckInResult } from "@/store/checkin/checkIn";
import { useAppSelector } from "@/store/hooks";
import { selectUnits } from "@/store/profile/profile";
import { NoTripCard } from "./NoTripCard";
import { StampEarnedCard } from "./StampEarnedCard";

interface CheckInCardProps {
  stop: Stop;
  result: CheckInResult;
  onRetry: () => void;
  onDismiss: () => void;
  onDone: () => void;
}

/** How an attempt ended. A stamp already held and missing access have pages of their own. */
export const CheckInCard = ({ stop, result, onRetry, onDismiss, onDone }: CheckInCardProps): ReactNode => {
  const { t } = useTranslation(["checkin", "common", "drive"]);
  const units = useAppSelector(selectUnits);

  const refusal = (title: string, message: string): ReactNode => (
    <ResultCard
      visible
      picture={
        <Ornament>
          <Animation name="refusal" size={120} />
        </Ornament>
      }
      title={title}
      message={message}
      onDismiss={onDismiss}
    >
      <SideBySide>
        <Pill label={t("common:close")} kind="neutral" onPress={onDismiss} className="flex-1" />
        {!stop.retired && <Pill label={t("tryAgain")} onPress={onRetry} className="flex-1" />}
      </SideBySide>
    </ResultCard>
  );

  switch (result.kind) {
    case "stamped":
      return <StampEarnedCard stop={stop} earned={result} onDone={onDone} />;
    case "noTrip":
      return <NoTripCard onStarted={onRetry} onDismiss={onDismiss} />;
    case "refused": {
      const facts = {
        name: stop.name,
        radius: stop.radiusM,
        distance: distanceText(result.figures.distanceM, units),
        compass: t(`drive:compass.${compassPoint(result.bearing)}`),
        needed: distanceText(ACCURACY_WORST_M, units),
      };
      return refusal(t(`${result.failure}.title`, facts), t(`${result.failure}.message`, facts));
    }
    case "noFix":
    case "retired":
      return refusal(t(`${result.kind}.title`), t(`${result.kind}.message`));
    case "notSaved":
      return refusal(t("notSaved.title"), result.message);
    case "alreadyStamped":
    case "noAccess":
    case "cancelled":
      return null;
  }
};
