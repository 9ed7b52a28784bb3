import type { PublicProfile as Shared } from "@passport/core/wire/social";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { Notice } from "@/component/common/Notice";
import { Screen } from "@/component/common/Screen";
import { Text } from "@/component/common/Text";
import { readTraveler } from "@/services/social/socialApi";
import { useRemote } from "@/store/social/useRemote";
import { FriendPills } from "./FriendPills";
import { RemoteView } from "./RemoteView";
import { RemoveFriendPill } from "./RemoveFriendPill";
import { SharedPhotos } from "./SharedPhotos";
import { SharedProgress } from "./SharedProgress";
import { SharedStamps } from "./SharedStamps";
import { TravelerAvatar } from "./TravelerAvatar";

export const PublicProfile = ({ route, navigation }: ScreenProps<"PublicProfile">): ReactNode => {
  const { t } = useTranslation("social");
  const { userId } = route.params;
  const remote = useRemote(useMemo(() => readTraveler(userId), [userId]));

  // The server's answer can come after the traveller has left by themselves.
  const leave = (): void => void (navigation.isFocused() && navigation.goBack());

  const friendship = ({ relation, ...traveler }: Shared): ReactNode => {
    if (relation === "friend") return <RemoveFriendPill userId={userId} onRemoved={leave} />;
    if (relation === "self" || (relation === "none" && !traveler.isPublic)) return null;
    return <FriendPills traveler={traveler} relation={relation} onChanged={remote.reload} />;
  };

  const sections = ({ isPublic, progress, stamps, photos }: Shared): ReactNode => {
    if (!progress && !stamps && !photos) {
      const why = isPublic ? "nothingShared" : "private";
      return <Notice icon="lock-outline" title={t(`traveler.${why}.title`)} message={t(`traveler.${why}.message`)} />;
    }
    return (
      <>
        {progress && <SharedProgress progress={progress} />}
        {stamps && <SharedStamps stamps={stamps} />}
        {photos && <SharedPhotos photos={photos} />}
      </>
    );
  };

  return (
    <Screen title={t("traveler.title")} scroll={remote.outcome?.ok === true}>
      <RemoteView remote={remote}>
        {(shared) => (
          <>
            <View className="items-center gap-1">
              <TravelerAvatar avatarUrl={shared.avatarUrl} size={112} />
              <Text role="heading" variant="headline" className="mt-2 max-w-full text-center">
                {shared.displayName}
              </Text>
              {shared.relation !== "none" && <Text variant="label">{t(`friends.relation.${shared.relation}`)}</Text>}
            </View>
            {friendship(shared)}
            {sections(shared)}
          </>
        )}
      </RemoteView>
    </Screen>
  );
};
