import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/component/common/IconButton";
import { Text } from "@/component/common/Text";
import { selectRoute, voiceMuted } from "@/store/drive/driveSlice";
import { useAppSelector } from "@/store/hooks";
import { routeKindText } from "./routeText";
import { useTripActions } from "./useTripActions";

export const DriveMap = (): ReactNode => {
  const { t } = useTranslation("drive");
  const { run } = useTripActions();
  const route = useAppSelector(selectRoute);
  const isMuted = useAppSelector(voiceMuted.select);
  return (
    <View className="flex-1 overflow-hidden bg-pale">
      {route && (
        <View className="absolute left-4 top-2 flex-row items-center gap-2">
          <View className="rounded-full border border-outline">
            <IconButton
              icon={isMuted ? "volume-off" : "volume-high"}
              label={t(isMuted ? "unmute" : "mute")}
              fill="page"
              onPress={() => run(voiceMuted.set(!isMuted))}
            />
          </View>
          <Text variant="tag" className="overflow-hidden rounded-full border border-outline bg-page px-3 pb-0.5 pt-1">
            {routeKindText(route)}
          </Text>
        </View>
      )}
    </View>
  );
};
