import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ChoiceProps {
  title: string;
  onClose: () => void;
  /** Between the title and the list. */
  lead?: ReactNode;
  /** A list that scrolls by itself. Its height is fixed, so that the card stays put while a search narrows it. */
  children?: ReactNode;
}

/** Goes in a `Dialog`. */
export const Choice = ({ title, onClose, lead, children }: ChoiceProps): ReactNode => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" maxFontSizeMultiplier={TEXT_GROWTH.inColumn} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t("close")} onPress={onClose} />
      </View>
      {lead}
      {children ? <View style={{ height: height / 2 }}>{children}</View> : null}
    </>
  );
};
