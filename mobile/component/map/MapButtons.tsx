import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, type IconButtonProps } from "../common/IconButton";
import type { Steering } from "./useSteering";
import { isShort } from "./viewport";

const MapButton = (button: IconButtonProps): ReactElement => (
  <View className="rounded-full border border-outline">
    <IconButton fill="page" {...button} />
  </View>
);

export const MapButtons = ({ steering }: { steering: Steering }): ReactElement => {
  const { t } = useTranslation("map");
  const short = isShort(steering.view);
  return (
    <View
      className={`absolute bottom-2 right-2 items-end gap-1 ${short ? "flex-row" : "flex-col"}`}
      style={{ pointerEvents: "box-none" }}
    >
      {steering.byHand && (
        <MapButton icon="crosshairs-gps" fill="primary" label={t("recentre")} onPress={steering.recentre} />
      )}
      <View className={`gap-1 ${short ? "flex-col" : "flex-row-reverse"}`}>
        <MapButton icon="plus" label={t("zoomIn")} onPress={() => steering.zoomBy(1)} />
        <MapButton icon="minus" label={t("zoomOut")} onPress={() => steering.zoomBy(-1)} />
      </View>
    </View>
  );
};
