import { useNavigation } from "@react-navigation/native";
import type { LeaderboardPage, LeaderboardScope } from "@passport/core/wire/social";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorLine } from "@/component/common/ErrorLine";
import { List } from "@/component/common/List";
import { NumberedRow } from "@/component/common/NumberedRow";
import { Pill } from "@/component/common/Pill";
import { Text } from "@/component/common/Text";
import { useAppSelector } from "@/store/hooks";
import { selectUserId } from "@/store/session/sessionSlice";
import { useLeaderboardPages } from "@/store/social/useLeaderboardPages";
import { TravelerAvatar } from "./TravelerAvatar";

interface RankingsProps {
  scope: LeaderboardScope;
  first: LeaderboardPage;
}

export const Rankings = ({ scope, first }: RankingsProps): ReactNode => {
  const { t } = useTranslation("social");
  const navigation = useNavigation();
  const ownId = useAppSelector(selectUserId);
  const { rows, hasMore, loading, problem, loadMore } = useLeaderboardPages(scope, first);
  const end = (
    <View className="gap-2 pb-4">
      <ErrorLine message={problem} />
      {hasMore && <Pill kind="neutral" label={t("leaderboard.more")} busy={loading} onPress={() => void loadMore()} />}
      {scope === "friends" && rows.every(({ userId }) => userId === ownId) && (
        <View className="mt-4 gap-3">
          <Text className="text-center">{t("leaderboard.alone")}</Text>
          <Pill label={t("leaderboard.findFriends")} onPress={() => navigation.navigate("Friends")} />
        </View>
      )}
    </View>
  );
  return (
    <List
      data={rows}
      keyExtractor={({ userId }) => userId}
      ListHeaderComponent={
        <Text variant="detail" className="pb-2 pt-4">
          {t("leaderboard.rule")}
        </Text>
      }
      ListFooterComponent={end}
      renderItem={({ item: { rank, userId, displayName, avatarUrl, stampCount: count } }) => (
        <View className="pb-2">
          <NumberedRow
            ordinal={rank}
            title={displayName}
            detail={t(userId === ownId ? "ownStamps" : "stamps", { count })}
            active={userId === ownId}
            trailing={<TravelerAvatar avatarUrl={avatarUrl} size={40} />}
            onPress={() => navigation.navigate("PublicProfile", { userId })}
          />
        </View>
      )}
    />
  );
};
