import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorLine } from "@/component/common/ErrorLine";
import { IconDisc } from "@/component/common/IconDisc";
import { Pill } from "@/component/common/Pill";
import { ResultCard } from "@/component/common/ResultCard";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";
import { createTrip, startTrip } from "@/store/trips/tripCommands";
import { selectShownTrip } from "@/store/trips/tripSelectors";

interface NoTripCardProps {
  onStarted: () => void;
  onDismiss: () => void;
}

export const NoTripCard = ({ onStarted, onDismiss }: NoTripCardProps): ReactNode => {
  const { t } = useTranslation(["checkin", "common"]);
  const dispatch = useAppDispatch();
  const latest = useAppSelector(selectShownTrip);
  const [starting, setStarting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const begin = async (command: AppThunk<Promise<Outcome>>): Promise<void> => {
    setStarting(true);
    const outcome = await dispatch(command);
    setStarting(false);
    if (outcome.ok) onStarted();
    else setError(outcome.message);
  };

  return (
    <ResultCard
      visible
      picture={<IconDisc icon="road-variant" size={72} fill="soft" />}
      title={t("noTrip.title")}
      message={t("noTrip.message")}
      onDismiss={onDismiss}
    >
      <ErrorLine message={error} />
      {latest && (
        <Pill
          label={t("noTrip.resume", { title: latest.title })}
          disabled={starting}
          onPress={() => void begin(startTrip(latest.id))}
        />
      )}
      {(["EB", "WB"] as const).map((direction) => (
        <Pill
          key={direction}
          label={t(`noTrip.start.${direction}`)}
          kind={latest ? "outline" : "primary"}
          disabled={starting}
          onPress={() => void begin(createTrip({ title: t("noTrip.defaultTitle"), direction }, { start: true }))}
        />
      ))}
      <Pill label={t("common:cancel")} kind="plain" small onPress={onDismiss} />
    </ResultCard>
  );
};
