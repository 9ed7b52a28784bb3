import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import type { IconName } from "@/component/common/Icon";
import { LinkRow } from "@/component/common/LinkRow";
import { Loading } from "@/component/common/Loading";
import { Screen } from "@/component/common/Screen";
import { Section } from "@/component/common/Section";
import { Text } from "@/component/common/Text";
import { ToggleRow } from "@/component/common/ToggleRow";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { selectProfile, updateProfile } from "@/store/profile/profile";
import { selectProfileHeldUp, selectWaitingPatch } from "@/store/social/profileChanges";
import { NameForm } from "./NameForm";
import { OwnAvatar } from "./OwnAvatar";
import { useChangeStatus } from "./useChangeStatus";

const TOGGLE_ICONS = {
  isPublic: "earth",
  onLeaderboard: "podium",
  shareStamps: "stamper",
  sharePhotos: "image-outline",
  shareProgress: "road-variant",
} as const satisfies Record<string, IconName>;

export const ProfilePrivacy = ({ navigation }: ScreenProps<"ProfilePrivacy">): ReactNode => {
  const { t } = useTranslation("social");
  const profile = useAppSelector(selectProfile);
  const waiting = useAppSelector(selectWaitingPatch);
  const heldUp = useAppSelector(selectProfileHeldUp);
  const run = useReportedCommand();
  const status = useChangeStatus();

  const toggle = (field: keyof typeof TOGGLE_ICONS): ReactNode => (
    <ToggleRow
      icon={TOGGLE_ICONS[field]}
      label={t(`profile.${field}.label`)}
      detail={t(heldUp && field in waiting ? "profile.notApplied" : `profile.${field}.detail`)}
      value={profile?.[field] ?? false}
      onChange={(value) => void run(updateProfile({ [field]: value }))}
    />
  );

  return (
    <Screen title={t("profile.title")} footer={status}>
      {profile ? (
        <>
          <OwnAvatar avatarUrl={profile.avatarUrl} />
          <NameForm displayName={profile.displayName} />
          <Section title={t("profile.visibility")}>
            {toggle("isPublic")}
            {toggle("onLeaderboard")}
          </Section>
          <Section title={t("profile.sharing")}>
            {!profile.isPublic && !("isPublic" in waiting) && <Text variant="detail">{t("profile.whilePrivate")}</Text>}
            {toggle("shareStamps")}
            {toggle("sharePhotos")}
            {toggle("shareProgress")}
            <LinkRow
              icon="eye-outline"
              label={t("profile.preview")}
              onPress={() => navigation.navigate("PublicProfile", { userId: profile.id })}
            />
            <Text variant="detail">{t("profile.neverShared")}</Text>
          </Section>
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};
