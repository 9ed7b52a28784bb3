import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import {
  selectQueueShare,
  selectQueueStatus,
  selectWaitingPhotoCount,
  uploadsPaused,
} from "@/store/vault/uploadStatus";
import { ProgressBanner } from "./ProgressBanner";

export const QueueBanner = (): ReactNode => {
  const { t } = useTranslation("vault");
  const run = useReportedCommand();
  const count = useAppSelector(selectWaitingPhotoCount);
  const status = useAppSelector(selectQueueStatus);
  const share = useAppSelector(selectQueueShare);
  if (count === 0) return null;
  const isPaused = status === "paused";
  return (
    <ProgressBanner
      title={t(`status.${status}`)}
      detail={t("queue.left", { count })}
      share={share}
      ringLabel={t("queue.progress")}
      active={status === "uploading"}
      action={{
        icon: isPaused ? "play" : "pause",
        label: t(isPaused ? "queue.resume" : "queue.pause"),
        onPress: () => void run(uploadsPaused.set(!isPaused)),
      }}
    />
  );
};
