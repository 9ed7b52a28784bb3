import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, type IconButtonProps } from "../common/IconButton";
import type { MapPadding } from "./mapProps";
import type { Steering } from "./useSteering";

const EDGE = 8;
const STACKED_HEIGHT = 300;

const MapButton = (button: IconButtonProps): ReactElement => (
  <View className="rounded-full border border-outline">
    <IconButton fill="page" {...button} />
  </View>
);

export const MapButtons = ({ steering, padding }: { steering: Steering; padding: MapPadding }): ReactElement => {
  const { t } = useTranslation("map");
  const { top = 0, right = 0, bottom = 0 } = padding;
  const stacked = steering.view.height - top - bottom >= STACKED_HEIGHT;
  return (
    <View
      className="absolute items-end gap-1"
      style={{ right: right + EDGE, bottom: bottom + EDGE, pointerEvents: "box-none" }}
    >
      {steering.byHand && (
        <MapButton icon="crosshairs-gps" fill="primary" label={t("recentre")} onPress={steering.recentre} />
      )}
      <View className={`gap-1 ${stacked ? "flex-col" : "flex-row-reverse"}`}>
        <MapButton icon="plus" label={t("zoomIn")} onPress={() => steering.zoomBy(1)} />
        <MapButton icon="minus" label={t("zoomOut")} onPress={() => steering.zoomBy(-1)} />
      </View>
    </View>
  );
};
