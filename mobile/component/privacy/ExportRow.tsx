import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorLine } from "@/component/common/ErrorLine";
import { LinkRow } from "@/component/common/LinkRow";
import { useAppSelector } from "@/store/hooks";
import { exportAccount } from "@/store/privacy/exportAccount";
import { selectOnlyHereCount } from "@/store/sync/outboxSelectors";
import { useShownCommand } from "./useShownCommand";

export const ExportRow = (): ReactNode => {
  const { t } = useTranslation("privacy");
  const count = useAppSelector(selectOnlyHereCount);
  const { busy, error, run } = useShownCommand(exportAccount);
  const contents = count > 0 ? t("export.unsent", { count }) : t("export.detail");
  return (
    <>
      <LinkRow
        icon={busy ? "timer-sand" : "tray-arrow-down"}
        label={t("export.label")}
        detail={busy ? t("export.working") : contents}
        onPress={run}
      />
      <ErrorLine message={error} />
    </>
  );
};
