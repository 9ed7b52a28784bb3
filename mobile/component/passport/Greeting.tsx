import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "@/component/common/IconButton";
import { IconDisc } from "@/component/common/IconDisc";
import { Text } from "@/component/common/Text";
import { TravelerAvatar } from "@/component/social/TravelerAvatar";
import { useAppSelector } from "@/store/hooks";
import { selectProfile } from "@/store/profile/profile";
import { TEXT_GROWTH } from "@/theme/tokens";

export const Greeting = (): ReactNode => {
  const { t } = useTranslation("passport");
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={t("settings")}
        onPress={() => navigation.navigate("Settings")}
        className="active:opacity-60"
      >
        <TravelerAvatar avatarUrl={profile?.avatarUrl ?? null} size={48} />
        <View className="absolute -bottom-0.5 -right-0.5">
          <IconDisc icon="cog" size={20} fill="title" color="page" />
        </View>
      </Pressable>
      <View accessible role="heading" className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
          {t("greeting")}
        </Text>
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
          {profile?.displayName}
        </Text>
      </View>
      <IconButton icon="medal-outline" label={t("badges")} onPress={() => navigation.navigate("Badges")} />
    </View>
  );
};
