import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ToggleRow } from "@/component/common/ToggleRow";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { readingsAllowed } from "@/store/privacy/readings";

export const ReadingsToggle = (): ReactNode => {
  const { t } = useTranslation("privacy");
  const run = useReportedCommand();
  return (
    <ToggleRow
      icon="map-marker-question-outline"
      label={t("readings.label")}
      detail={t("readings.detail")}
      value={useAppSelector(readingsAllowed.select)}
      onChange={(allowed) => void run(readingsAllowed.set(allowed))}
    />
  );
};
