import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OutboxItem } from "@passport/core/sync/outboxItem";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { LinkRow } from "@/component/common/LinkRow";
import { Pill } from "@/component/common/Pill";
import { Question } from "@/component/common/Question";
import { Screen } from "@/component/common/Screen";
import { useSnackbar } from "@/component/common/Snackbar";
import { Text } from "@/component/common/Text";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import { selectUnsent, selectUnsentFileCount } from "@/store/sync/outboxSelectors";
import { discardRefused, retryRefused, syncNow } from "@/store/sync/syncCommands";
import { GUTTER } from "@/theme/tokens";
import { UnsentRow } from "./UnsentRow";
import { selectWriteName } from "./writeName";

/** Everything that is waiting or refused, with the reason. Refusals come first, since they need the traveller. */
export const Unsent = (): ReactNode => {
  const { t } = useTranslation("unsent");
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tell = useSnackbar();
  const unsent = useAppSelector(selectUnsent);
  const files = useAppSelector(selectUnsentFileCount);
  const [doomed, setDoomed] = useState<OutboxItem | null>(null);
  const doomedName = useAppSelector((state) => doomed && selectWriteName(state, doomed.write));
  const items = useMemo(() => [...unsent].sort((a, b) => a.state.localeCompare(b.state)), [unsent]);

  const report = (outcome: Outcome): void => {
    if (!outcome.ok) tell({ message: outcome.message, error: true });
  };
  const sendNow = async (): Promise<void> => {
    report(await dispatch(retryRefused()));
    await dispatch(syncNow());
  };

  if (items.length + files === 0) {
    return (
      <Screen title={t("title")}>
        <EmptyState
          picture={<Animation name="success" size={200} />}
          title={t("empty.title")}
          message={t("empty.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      scroll={false}
      footer={<Pill label={t("sendNow")} icon="cloud-upload-outline" onPress={() => void sendNow()} />}
    >
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
        ListHeaderComponent={
          <View className="gap-2 py-3">
            <Text variant="detail">{t("intro")}</Text>
            {files > 0 && (
              <LinkRow
                icon="image-multiple-outline"
                label={t("photoFiles", { count: files })}
                detail={t("photoFilesDetail")}
                onPress={() => navigation.navigate("Tabs", { screen: "Vault" }, { pop: true })}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => <UnsentRow item={item} ordinal={index + 1} onRemove={setDoomed} />}
      />
      <Question
        visible={doomed !== null}
        title={t("removeQuestion.title")}
        message={t("removeQuestion.message", { name: doomedName })}
        confirmLabel={t("remove")}
        danger
        onCancel={() => setDoomed(null)}
        onConfirm={() => {
          if (doomed) void dispatch(discardRefused(doomed)).then(report);
          setDoomed(null);
        }}
      />
    </Screen>
  );
};
