import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/component/common/LinkRow";
import { SearchBox } from "@/component/common/SearchBox";
import { Text } from "@/component/common/Text";
import { useAppSelector } from "@/store/hooks";
import { selectShownItinerary } from "@/store/trips/tripSelectors";
import { selectStampedStops } from "@/store/vault/vaultSelectors";
import { stopMatches } from "@/utils/stopMatches";
import { ChoiceDialog } from "./ChoiceDialog";

export interface ChoiceProps {
  onChoose: (id: string) => void;
  onClose: () => void;
}

/** The latest stamps first, since an entry is usually about one of them, and then the rest in trip order. */
export const StopChoice = ({ onChoose, onClose }: ChoiceProps): ReactNode => {
  const { t } = useTranslation(["journal", "common"]);
  const stamped = useAppSelector(selectStampedStops);
  const itinerary = useAppSelector(selectShownItinerary);
  const [search, setSearch] = useState("");
  const stops = [...new Set([...stamped, ...itinerary.map(({ stop }) => stop)])];
  const searchBox = <SearchBox label={t("stop.search")} value={search} onChangeText={setSearch} />;
  return (
    <ChoiceDialog title={t("stop.link")} onClose={onClose} lead={searchBox}>
      <FlashList
        key={search}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        data={stops.filter((stop) => stopMatches(stop, search))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<Text>{t("stop.noMatch")}</Text>}
        renderItem={({ item: stop }) => (
          <LinkRow
            icon={stamped.includes(stop) ? "stamper" : "map-marker-outline"}
            label={stop.name}
            detail={t("common:place", { town: stop.town, state: stop.state })}
            onPress={() => onChoose(stop.id)}
          />
        )}
      />
    </ChoiceDialog>
  );
};
