import { SEARCH_MOST_RESULTS } from "@passport/core/wire/social";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "@/component/common/List";
import { Notice } from "@/component/common/Notice";
import { Text } from "@/component/common/Text";
import { searchTravelers } from "@/services/social/socialApi";
import { useRemote } from "@/store/social/useRemote";
import { GUTTER } from "@/theme/tokens";
import { FriendPills } from "./FriendPills";
import { RemoteView } from "./RemoteView";
import { TravelerRow } from "./TravelerRow";

interface SearchResultsProps {
  name: string;
}

export const SearchResults = ({ name }: SearchResultsProps): ReactNode => {
  const { t } = useTranslation("social");
  const remote = useRemote(useMemo(() => searchTravelers(name), [name]));
  return (
    <RemoteView remote={remote}>
      {({ items }) => (
        <List
          data={items}
          keyExtractor={({ id }) => id}
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ flexGrow: 1, paddingVertical: GUTTER / 2 }}
          ListEmptyComponent={
            <Notice
              icon="account-search-outline"
              title={t("friends.noMatch.title")}
              message={t("friends.noMatch.message")}
            />
          }
          ListFooterComponent={
            items.length === SEARCH_MOST_RESULTS ? (
              <Text variant="detail">{t("friends.firstMatches", { count: items.length })}</Text>
            ) : null
          }
          renderItem={({ item: { relation, ...traveler } }) => (
            <TravelerRow
              traveler={traveler}
              detail={relation === "none" ? undefined : t(`friends.relation.${relation}`)}
            >
              {(relation === "none" || relation === "requestReceived") && (
                <FriendPills key={traveler.id} traveler={traveler} relation={relation} onChanged={remote.reload} />
              )}
            </TravelerRow>
          )}
        />
      )}
    </RemoteView>
  );
};
