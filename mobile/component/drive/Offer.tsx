import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/component/common/Text";
import { TEXT_GROWTH } from "@/theme/tokens";

interface OfferProps {
  title?: string;
  message?: string;
  /** Pills. */
  children: ReactNode;
}

/** It shares a screen with the map or a list, so its text grows only so far. */
export const Offer = ({ title, message, children }: OfferProps): ReactNode => (
  <View aria-live="polite" className="gap-2 rounded-banner border border-primary bg-faint p-3">
    <View>
      {title ? (
        <Text variant="strong" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text variant="detail" maxFontSizeMultiplier={TEXT_GROWTH.inColumn}>
          {message}
        </Text>
      ) : null}
    </View>
    <View className="flex-row flex-wrap gap-2">{children}</View>
  </View>
);
