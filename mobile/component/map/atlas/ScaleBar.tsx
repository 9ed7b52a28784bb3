import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { selectUnits } from "@/store/profile/profile";
import { TEXT_GROWTH } from "@/theme/tokens";
import { Text } from "../../common/Text";
import { metresPerPoint, ZOOM, type Viewport } from "../viewport";
import { scaleLength } from "./scaleLength";

export const ScaleBar = ({ view }: { view: Viewport }): ReactElement => {
  const { t } = useTranslation("map");
  const units = useAppSelector(selectUnits);
  const { text, points } = scaleLength(metresPerPoint(view), units);
  return (
    <View className="absolute bottom-2 left-2 rounded-tile bg-page px-2 py-1" style={{ pointerEvents: "none" }}>
      <View className="flex-row items-center gap-2">
        <View className="h-1.5 border border-title bg-page" style={{ width: points }}>
          <View className="h-full w-1/2 bg-title" />
        </View>
        <Text variant="tag" maxFontSizeMultiplier={TEXT_GROWTH.onPicture} testID="map-scale" className="pt-0.5">
          {text}
        </Text>
      </View>
      {view.zoom >= ZOOM.streets && (
        <Text variant="caption" maxFontSizeMultiplier={TEXT_GROWTH.onPicture}>
          {t("noStreets")}
        </Text>
      )}
    </View>
  );
};
