import type { LeaderboardScope } from "@passport/core/wire/social";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Segments } from "@/component/common/Segments";
import { readLeaderboard } from "@/services/social/socialApi";
import { useAppSelector } from "@/store/hooks";
import { useRemote } from "@/store/social/useRemote";
import { Rankings } from "./Rankings";
import { RemoteView } from "./RemoteView";

interface BoardProps {
  scope: LeaderboardScope;
}

const Board = ({ scope }: BoardProps): ReactNode => {
  const remote = useRemote(useMemo(() => readLeaderboard(scope), [scope]));
  return <RemoteView remote={remote}>{(first) => <Rankings scope={scope} first={first} />}</RemoteView>;
};

export const LeaderboardTabs = (): ReactNode => {
  const { t } = useTranslation("social");
  const [scope, setScope] = useState<LeaderboardScope>("all");
  // Joining goes first in the queue, so stamps earned offline can reach the server after the board has loaded.
  const confirmedStamps = useAppSelector(({ ledger }) => Object.keys(ledger.confirmed.visit).length);
  return (
    <>
      <View className="px-4 pt-2">
        <Segments
          value={scope}
          onChange={setScope}
          options={[
            { value: "all", label: t("leaderboard.all") },
            { value: "friends", label: t("leaderboard.friends") },
          ]}
        />
      </View>
      <Board key={confirmedStamps} scope={scope} />
    </>
  );
};
