import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/component/common/Icon";
import { Text } from "@/component/common/Text";

interface CompassArrowProps {
  bearing: number;
}

/** North is up, as on the map. */
export const CompassArrow = ({ bearing }: CompassArrowProps): ReactNode => {
  const { t } = useTranslation("drive");
  return (
    <View aria-hidden className="items-center">
      <Text variant="tag" allowFontScaling={false}>
        {t("northMark")}
      </Text>
      <View className="h-12 w-12 items-center justify-center rounded-full border-2 border-title bg-page">
        <View testID="bearing-arrow" style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
          <Icon name="arrow-up-bold" size={34} />
        </View>
      </View>
    </View>
  );
};
