import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/common/Pill";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { askForLocation, locationAbilities, openLocationSettings } from "@/store/location/locationCommands";
import { selectLocationAccess } from "@/store/location/locationSlice";
import { Offer } from "./Offer";

export const LocationOffer = (): ReactNode => {
  const { t } = useTranslation("drive");
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectLocationAccess);
  if (access === "whileUsing" || access === "always") return null;
  const { settings } = dispatch(locationAbilities());
  const [label, command] =
    access !== "unasked" && settings
      ? [t("location.openSettings"), openLocationSettings]
      : [t("location.allow"), askForLocation];
  return (
    <Offer message={t(access === "unasked" || settings ? `location.${access}` : "location.inBrowser")}>
      <Pill small label={label} onPress={() => void dispatch(command())} className="grow" />
    </Offer>
  );
};
