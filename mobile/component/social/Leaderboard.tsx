import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { Loading } from "@/component/common/Loading";
import { Notice } from "@/component/common/Notice";
import { Pill } from "@/component/common/Pill";
import { Screen } from "@/component/common/Screen";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { selectProfile, updateProfile } from "@/store/profile/profile";
import { selectProfileHeldUp, selectWaitingPatch } from "@/store/social/profileChanges";
import { LeaderboardTabs } from "./LeaderboardTabs";
import { useChangeStatus } from "./useChangeStatus";

export const Leaderboard = (): ReactNode => {
  const { t } = useTranslation("social");
  const joined = useAppSelector(selectProfile)?.onLeaderboard;
  const joining = useAppSelector(selectWaitingPatch).onLeaderboard;
  const heldUp = useAppSelector(selectProfileHeldUp);
  const run = useReportedCommand();
  const status = useChangeStatus();

  if (!joined) {
    return (
      <Screen title={t("leaderboard.title")} footer={status}>
        <EmptyState
          picture={<Animation name="friends" size={200} />}
          title={t("leaderboard.join.title")}
          message={t("leaderboard.join.message")}
          action={{
            label: t("leaderboard.join.action"),
            onPress: () => void run(updateProfile({ onLeaderboard: true })),
          }}
        />
      </Screen>
    );
  }

  const notYet = heldUp ? (
    <Notice icon="clock-outline" title={t("leaderboard.joining.title")} message={t("leaderboard.joining.message")} />
  ) : (
    <Loading />
  );
  return (
    <Screen
      title={t("leaderboard.title")}
      scroll={joining === true}
      footer={
        <Pill
          small
          kind="plain"
          label={t("leaderboard.leave")}
          onPress={() => void run(updateProfile({ onLeaderboard: false }))}
        />
      }
    >
      {joining ? notYet : <LeaderboardTabs />}
    </Screen>
  );
};
