import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/common/Pill";
import { Text } from "@/component/common/Text";
import { useLargeText } from "@/component/common/useLargeText";
import { useReportedCommand } from "@/component/common/useReportedCommand";
import { useAppSelector } from "@/store/hooks";
import { retryPhotos } from "@/store/vault/photoCommands";
import { selectPhotoProblem } from "@/store/vault/uploadStatus";

interface StuckNoticeProps {
  title: string;
  /** The first one's reason is shown. Nothing is drawn for none. */
  photoIds: readonly string[];
}

export const StuckNotice = ({ title, photoIds }: StuckNoticeProps): ReactNode => {
  const { t } = useTranslation(["vault", "common"]);
  const run = useReportedCommand();
  const large = useLargeText();
  const reason = useAppSelector((state) => selectPhotoProblem(state, photoIds[0] ?? ""));
  if (!reason) return null;
  return (
    <View
      className={`gap-2 rounded-tile border border-danger bg-dangerFaint px-3 py-2 ${large ? "" : "flex-row items-center"}`}
    >
      <View accessible role="alert" className={large ? "" : "flex-1"}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="danger">
          {reason}
        </Text>
      </View>
      <Pill
        small
        kind="outline"
        label={t(photoIds.length > 1 ? "queue.retryAll" : "common:retry")}
        onPress={() => void run(retryPhotos(photoIds))}
      />
    </View>
  );
};
