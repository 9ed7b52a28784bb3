import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/component/common/Screen";

export const Passport = (): ReactNode => {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Passport")}>{null}</Screen>;
};
