import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Icon } from "@/component/common/Icon";
import { Text } from "@/component/common/Text";
import { useAppSelector } from "@/store/hooks";
import { selectProfileHeldUp, selectProfileRefusal, selectWaitingPatch } from "@/store/social/profileChanges";
import { TEXT_GROWTH } from "@/theme/tokens";

/** A screen's footer while a profile change has not applied, and otherwise null. */
export const useChangeStatus = (): ReactNode => {
  const { t } = useTranslation("social");
  const waiting = useAppSelector(selectWaitingPatch);
  const heldUp = useAppSelector(selectProfileHeldUp);
  const reason = useAppSelector(selectProfileRefusal);
  if (reason) return <ErrorLine message={t("profile.refused", { reason })} />;
  // Units are nobody else's concern.
  if (Object.keys(waiting).every((field) => field === "units")) return null;
  return (
    <View accessible role="status" aria-live="polite" className="flex-row items-center gap-2">
      <Icon name="clock-outline" size={20} />
      <Text variant="detail" color="title" maxFontSizeMultiplier={TEXT_GROWTH.onPicture} className="flex-1">
        {t(heldUp ? "profile.heldUp" : "profile.applying")}
      </Text>
    </View>
  );
};
