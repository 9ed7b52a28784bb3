import { travelerSearch } from "@passport/core/wire/social";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchBox } from "@/component/common/SearchBox";
import { Screen } from "@/component/common/Screen";
import { FriendLists } from "./FriendLists";
import { SearchResults } from "./SearchResults";

const SEARCH_PAUSE_MS = 300;

export const Friends = (): ReactNode => {
  const { t } = useTranslation("social");
  const [typed, setTyped] = useState("");
  const [sought, setSought] = useState("");
  const seekAfterPause = useMemo(() => debounce(setSought, SEARCH_PAUSE_MS), []);
  useEffect(() => () => seekAfterPause.cancel(), [seekAfterPause]);
  const problem = travelerSearch.safeParse({ name: sought }).error?.issues[0]?.message;

  const type = (text: string): void => {
    setTyped(text);
    seekAfterPause(text.trim());
  };

  return (
    <Screen title={t("friends.title")} scroll={false}>
      <View className="px-4 py-2">
        <SearchBox
          label={t("friends.search")}
          value={typed}
          error={problem}
          onChangeText={type}
          onSubmitEditing={() => seekAfterPause.flush()}
          clearButtonMode="always"
        />
      </View>
      {!sought ? <FriendLists /> : !problem && <SearchResults name={sought} />}
    </Screen>
  );
};
