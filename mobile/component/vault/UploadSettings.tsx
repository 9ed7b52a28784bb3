import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/common/Pill";
import { ResultCard } from "@/component/common/ResultCard";
import { ToggleRow } from "@/component/common/ToggleRow";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { uploadsPaused, wifiOnly } from "@/store/vault/uploadStatus";

interface UploadSettingsProps {
  onClose: () => void;
}

export const UploadSettings = ({ onClose }: UploadSettingsProps): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const run = useReportedCommand();
  return (
    <ResultCard visible title={t("queue.settings")} onDismiss={onClose}>
      <ToggleRow
        icon="wifi"
        label={t("queue.wifiOnly")}
        detail={t("queue.wifiOnlyDetail")}
        value={useAppSelector(wifiOnly.select)}
        onChange={(on) => void run(wifiOnly.set(on))}
      />
      <ToggleRow
        icon="pause"
        label={t("queue.pause")}
        detail={t("queue.pauseDetail")}
        value={useAppSelector(uploadsPaused.select)}
        onChange={(on) => void run(uploadsPaused.set(on))}
      />
      <Pill label={t("common:done")} onPress={onClose} />
    </ResultCard>
  );
};
