import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import { IconButton, type IconButtonProps } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  back: boolean;
  action?: IconButtonProps;
}

export const ScreenHeader = ({ title, back, action }: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="w-11">
        {back && navigation.canGoBack() && (
          <IconButton icon="chevron-left" label={t("back")} onPress={() => navigation.goBack()} />
        )}
      </View>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={TEXT_GROWTH.inColumn}
        className="flex-1 pt-1 text-center"
      >
        {title}
      </Text>
      <View className="w-11">{action && <IconButton {...action} />}</View>
    </View>
  );
};
