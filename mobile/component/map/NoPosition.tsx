import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { givesFixes } from "@/services/location/locator";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { askForLocation, locationAbilities, openLocationSettings } from "@/store/location/locationCommands";
import { selectLocationAccess } from "@/store/location/locationSlice";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

/** Why Nearby has no list, and the way to get one. */
export const NoPosition = (): ReactNode => {
  const { t } = useTranslation("map");
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectLocationAccess);
  if (givesFixes(access)) return <Text variant="detail">{t("nearby.finding")}</Text>;

  const inSettings = access !== "unasked" && dispatch(locationAbilities()).settings;
  return (
    <>
      <Text variant="detail">
        {t(access === "unasked" || inSettings ? "nearby.needsLocation" : "nearby.blockedInBrowser")}
      </Text>
      <Pill
        small
        label={t(inSettings ? "nearby.openSettings" : "nearby.useLocation")}
        onPress={() => void dispatch(inSettings ? openLocationSettings() : askForLocation())}
      />
    </>
  );
};
