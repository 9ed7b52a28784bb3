import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Stop } from "@passport/core/wire/stops";
import { Pill } from "@/component/common/Pill";
import { Offer } from "./Offer";

interface ArrivalBannerProps {
  stop: Stop;
}

export const ArrivalBanner = ({ stop }: ArrivalBannerProps): ReactNode => {
  const { t } = useTranslation("drive");
  const navigation = useNavigation();
  return (
    <Offer title={t("arrived", { stopName: stop.name })}>
      <Pill
        icon="stamper"
        label={t("checkIn")}
        spokenLabel={t("checkInAt", { stopName: stop.name })}
        onPress={() => navigation.navigate("CheckIn", { stopId: stop.id })}
        className="grow"
      />
    </Offer>
  );
};
