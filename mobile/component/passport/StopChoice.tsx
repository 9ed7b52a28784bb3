import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "@/component/common/Choice";
import { LinkRow } from "@/component/common/LinkRow";
import { List } from "@/component/common/List";
import { SearchBox } from "@/component/common/SearchBox";
import { Text } from "@/component/common/Text";
import { useAppSelector } from "@/store/hooks";
import { selectShownItinerary } from "@/store/trips/tripSelectors";
import { selectStampedStops } from "@/store/vault/vaultSelectors";
import { stopMatches } from "@/utils/stopMatches";

interface StopChoiceProps {
  title: string;
  onlyStamped?: boolean;
  onChoose: (stopId: string) => void;
  onClose: () => void;
}

/** The latest stamps first, since the choice is usually one of them, and then the rest in trip order. */
export const StopChoice = ({ title, onlyStamped, onChoose, onClose }: StopChoiceProps): ReactNode => {
  const { t } = useTranslation(["passport", "common"]);
  const stamped = useAppSelector(selectStampedStops);
  const itinerary = useAppSelector(selectShownItinerary);
  const [search, setSearch] = useState("");
  const stops = onlyStamped ? stamped : [...new Set([...stamped, ...itinerary.map(({ stop }) => stop)])];
  const searchBox = <SearchBox label={t("choice.search")} value={search} onChangeText={setSearch} />;
  return (
    <Choice title={title} onClose={onClose} lead={searchBox}>
      <List
        key={search}
        nestedScrollEnabled
        contentContainerStyle={{ paddingHorizontal: 0 }}
        data={stops.filter((stop) => stopMatches(stop, search))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<Text>{t(onlyStamped ? "choice.noStampedMatch" : "choice.noMatch")}</Text>}
        renderItem={({ item: stop }) => (
          <LinkRow
            icon={stamped.includes(stop) ? "stamper" : "map-marker-outline"}
            label={stop.name}
            detail={t("common:place", { town: stop.town, state: stop.state })}
            onPress={() => onChoose(stop.id)}
          />
        )}
      />
    </Choice>
  );
};
