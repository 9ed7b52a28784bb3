import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Stop } from "@passport/core/wire/stops";
import { Pill } from "@/component/common/Pill";
import { ResultCard } from "@/component/common/ResultCard";
import { StampPress } from "@/component/stamp/StampPress";
import type { CheckInResult } from "@/store/checkin/checkIn";
import { NewBadges } from "./NewBadges";
import { StampStanding } from "./StampStanding";
import { useStampSize } from "./useStampSize";

interface StampEarnedCardProps {
  stop: Stop;
  earned: Extract<CheckInResult, { kind: "stamped" }>;
  onDone: () => void;
}

export const StampEarnedCard = ({ stop, earned, onDone }: StampEarnedCardProps): ReactNode => {
  const { t } = useTranslation(["checkin", "common"]);
  const [pressed, setPressed] = useState(false);
  const { visit, newBadgeIds, completedTrip } = earned;
  return (
    <ResultCard
      visible
      picture={
        <StampPress
          stop={stop}
          size={useStampSize()}
          stampedAt={visit.checkedInAt}
          onPressed={() => setPressed(true)}
        />
      }
      title={t("stamped.title")}
      message={completedTrip ? t("stamped.tripCompleted") : stop.name}
      onDismiss={onDone}
    >
      <NewBadges badgeIds={newBadgeIds} hidden={!pressed} />
      <StampStanding visit={visit} />
      <Pill label={t("common:done")} onPress={onDone} />
    </ResultCard>
  );
};
