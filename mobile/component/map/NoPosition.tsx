import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { givesFixes } from "@/services/location/locator";
import { useAppSelector } from "@/store/hooks";
import { selectLocationAccess } from "@/store/location/locationSlice";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { useLocationRemedy } from "../common/useLocationRemedy";

/** Why Nearby has no list, and the way to get one. */
export const NoPosition = (): ReactNode => {
  const { t } = useTranslation("map");
  const { remedy, apply } = useLocationRemedy();
  const access = useAppSelector(selectLocationAccess);
  if (givesFixes(access)) return <Text variant="detail">{t("nearby.finding")}</Text>;

  return (
    <>
      <Text variant="detail">
        {t(remedy === "browserSettings" ? "nearby.blockedInBrowser" : "nearby.needsLocation")}
      </Text>
      <Pill small label={t(remedy === "openSettings" ? "nearby.openSettings" : "nearby.useLocation")} onPress={apply} />
    </>
  );
};
