import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Dialog } from "@/component/common/Dialog";
import { IconButton } from "@/component/common/IconButton";
import { Text } from "@/component/common/Text";

interface ChoiceDialogProps {
  title: string;
  onClose: () => void;
  /** Between the title and the list. */
  lead?: ReactNode;
  /** A list that scrolls by itself. Its height is fixed, so that the card stays put while a search narrows it. */
  children?: ReactNode;
}

export const ChoiceDialog = ({ title, onClose, lead, children }: ChoiceDialogProps): ReactNode => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Dialog visible label={title} onDismiss={onClose}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t("close")} onPress={onClose} />
      </View>
      {lead}
      {children ? <View style={{ height: height / 2 }}>{children}</View> : null}
    </Dialog>
  );
};
