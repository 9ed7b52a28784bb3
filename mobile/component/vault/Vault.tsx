import { useNavigation } from "@react-navigation/native";
import type { ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { FLOATING_PLUS_CLEARANCE, FloatingPlus } from "@/component/common/FloatingPlus";
import { InPlaceOfList } from "@/component/common/InPlaceOfList";
import { List } from "@/component/common/List";
import { Screen } from "@/component/common/Screen";
import { useAppSelector } from "@/store/hooks";
import { selectStuckPhotoIds } from "@/store/vault/uploadStatus";
import { selectStampedStops, selectVaultRows, type VaultRow } from "@/store/vault/vaultSelectors";
import { GUTTER } from "@/theme/tokens";
import { AddingBanner } from "./AddingBanner";
import { AddPhotoDialog } from "./AddPhotoDialog";
import { QueueBanner } from "./QueueBanner";
import { StopHeading } from "./StopHeading";
import { StuckNotice } from "./StuckNotice";
import { TileRow } from "./TileRow";
import { UploadSettings } from "./UploadSettings";

const renderRow: ListRenderItem<VaultRow> = ({ item }) => (
  <View className="pb-2">
    {item.kind === "stop" ? (
      <StopHeading stopId={item.stopId} count={item.count} />
    ) : (
      <TileRow photos={item.photos} first={item.first} />
    )}
  </View>
);

const QueueState = (): ReactNode => {
  const { t } = useTranslation("vault");
  const stuck = useAppSelector(selectStuckPhotoIds);
  return (
    <View className="gap-2">
      <QueueBanner />
      <StuckNotice title={t("queue.stuck", { count: stuck.length })} photoIds={stuck} />
    </View>
  );
};

export const Vault = (): ReactNode => {
  const { t } = useTranslation("vault");
  const navigation = useNavigation();
  const rows = useAppSelector(selectVaultRows);
  const [latestStop] = useAppSelector(selectStampedStops);
  const [dialog, setDialog] = useState<"add" | "settings" | null>(null);
  const add = { label: t("add.many"), onPress: () => setDialog("add") };
  const drive = { label: t("empty.drive"), onPress: () => navigation.navigate("Tabs", { screen: "Drive" }) };

  return (
    <Screen
      title={t("title")}
      scroll={false}
      action={{ icon: "tune-variant", label: t("queue.settings"), onPress: () => setDialog("settings") }}
    >
      <View className="px-4">
        <AddingBanner />
      </View>
      {rows.length === 0 ? (
        <InPlaceOfList>
          <EmptyState
            picture={<Animation name="vault" size={200} />}
            title={t("empty.title")}
            message={t(latestStop ? "empty.stamped" : "empty.unstamped")}
            action={latestStop ? add : drive}
          />
        </InPlaceOfList>
      ) : (
        <List
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          ListHeaderComponent={QueueState}
          contentContainerStyle={{ paddingTop: GUTTER / 2, paddingBottom: FLOATING_PLUS_CLEARANCE }}
        />
      )}
      {latestStop && rows.length > 0 && <FloatingPlus {...add} />}
      {latestStop && dialog === "add" && (
        <AddPhotoDialog anyStop stopId={latestStop.id} onClose={() => setDialog(null)} />
      )}
      {dialog === "settings" && <UploadSettings onClose={() => setDialog(null)} />}
    </Screen>
  );
};
