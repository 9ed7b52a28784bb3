import type { LeaderboardScope } from "@passport/core/wire/social";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Segments } from "@/component/common/Segments";
import { readLeaderboard } from "@/services/social/socialApi";
import { useRemote } from "@/store/social/useRemote";
import { Rankings } from "./Rankings";
import { RemoteView } from "./RemoteView";

export const LeaderboardTabs = (): ReactNode => {
  const { t } = useTranslation("social");
  const [scope, setScope] = useState<LeaderboardScope>("all");
  const remote = useRemote(useMemo(() => readLeaderboard(scope), [scope]));
  return (
    <>
      <Segments
        value={scope}
        onChange={setScope}
        options={[
          { value: "all", label: t("leaderboard.all") },
          { value: "friends", label: t("leaderboard.friends") },
        ]}
      />
      <RemoteView remote={remote}>{(first) => <Rankings scope={scope} first={first} />}</RemoteView>
    </>
  );
};
