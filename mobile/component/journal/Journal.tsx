import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { FLOATING_PLUS_CLEARANCE, FloatingPlus } from "@/component/common/FloatingPlus";
import { InPlaceOfList } from "@/component/common/InPlaceOfList";
import { List } from "@/component/common/List";
import { Loading } from "@/component/common/Loading";
import { Screen } from "@/component/common/Screen";
import { useAppSelector } from "@/store/hooks";
import { selectDrafts, selectEntries } from "@/store/journal/journalSelectors";
import { selectAwaitingFirstPull } from "@/store/profile/profile";
import { selectTrips } from "@/store/trips/tripSelectors";
import { DraftRows } from "./DraftRows";
import { EntryRow } from "./EntryRow";
import { TripFilter } from "./TripFilter";

export const Journal = (): ReactNode => {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const trips = useAppSelector(selectTrips);
  const allEntries = useAppSelector(selectEntries);
  const allDrafts = useAppSelector(selectDrafts);
  const loading = useAppSelector(selectAwaitingFirstPull);
  const [chosenId, setChosenId] = useState<string>();

  const tripId = trips.find(({ id }) => id === chosenId)?.id;
  const entries = useMemo(() => allEntries.filter((entry) => !tripId || entry.tripId === tripId), [allEntries, tripId]);
  const drafts = allDrafts.filter(({ values }) => !tripId || values.tripId === tripId);

  const empty = loading ? (
    <Loading />
  ) : (
    <InPlaceOfList clearance={FLOATING_PLUS_CLEARANCE}>
      <EmptyState
        picture={<Animation name="journal" size={200} />}
        title={t(allEntries.length > 0 ? "emptyTrip" : "empty")}
        message={t("emptyHint")}
      />
    </InPlaceOfList>
  );

  return (
    <Screen title={t("title")} scroll={false}>
      {trips.length > 1 && <TripFilter trips={trips} tripId={tripId} onChange={setChosenId} />}
      {entries.length + drafts.length === 0 ? (
        empty
      ) : (
        <List
          key={tripId}
          data={entries}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: FLOATING_PLUS_CLEARANCE }}
          ListHeaderComponent={
            <View className={drafts.length > 0 ? "gap-2 py-2" : "pt-2"}>
              <DraftRows drafts={drafts} />
            </View>
          }
          renderItem={({ item }) => (
            <View className="pb-2">
              <EntryRow entry={item} />
            </View>
          )}
        />
      )}
      <FloatingPlus label={t("write")} onPress={() => navigation.navigate("EntryEditor", { tripId })} />
    </Screen>
  );
};
