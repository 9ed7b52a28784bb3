import { useNavigation } from "@react-navigation/native";
import type { Traveler } from "@passport/core/wire/social";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { IconDisc } from "@/component/common/IconDisc";
import { Ornament } from "@/component/common/Ornament";
import { Text } from "@/component/common/Text";
import { TravelerAvatar } from "./TravelerAvatar";

interface TravelerRowProps {
  traveler: Traveler;
  detail?: string;
  /** Pills, under the name. */
  children?: ReactNode;
}

export const TravelerRow = ({ traveler, detail, children }: TravelerRowProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <View className="mb-2 rounded-tile border border-outline">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("PublicProfile", { userId: traveler.id })}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <Ornament>
          <TravelerAvatar avatarUrl={traveler.avatarUrl} />
        </Ornament>
        <View className="flex-1">
          <Text variant="strong" className="text-left">
            {traveler.displayName}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        <IconDisc icon="chevron-right" size={32} fill="fill" />
      </Pressable>
      {children ? <View className="px-3 pb-3">{children}</View> : null}
    </View>
  );
};
