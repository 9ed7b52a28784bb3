import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Pill } from "@/component/common/Pill";
import { ToggleRow } from "@/component/common/ToggleRow";
import { arrivalAlerts, selectAlertsOn, turnOnArrivalAlerts } from "@/store/alerts/alertCommands";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { locationAbilities, openLocationSettings } from "@/store/location/locationCommands";

export const ArrivalAlertsToggle = (): ReactNode => {
  const { t } = useTranslation("alerts");
  const dispatch = useAppDispatch();
  const on = useAppSelector(selectAlertsOn);
  const [error, setError] = useState<string | null>(null);
  const { background } = dispatch(locationAbilities());

  const turn = async (wanted: boolean): Promise<void> => {
    const outcome = await dispatch(wanted ? turnOnArrivalAlerts() : arrivalAlerts.set(false));
    setError(outcome.ok ? null : outcome.message);
  };

  return (
    <>
      <ToggleRow
        icon="bell-ring-outline"
        label={t("toggle")}
        detail={t(background ? "toggleDetail" : "unavailable")}
        value={on}
        disabled={!background}
        onChange={(wanted) => void turn(wanted)}
      />
      {error && !on && (
        <>
          <ErrorLine message={error} />
          <Pill label={t("openSettings")} kind="outline" small onPress={() => void dispatch(openLocationSettings())} />
        </>
      )}
    </>
  );
};
