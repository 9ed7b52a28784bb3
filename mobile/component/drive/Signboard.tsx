import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/component/common/Text";

interface SignboardProps {
  picture: ReactNode;
  /** The largest words, read at a glance. */
  glance?: string;
  /** Beside them, smaller. */
  aside?: string;
  words: string;
  /** In the top right corner. */
  button?: ReactNode;
  footnote?: string | null;
  /** Pale, while there is nothing to follow. */
  idle?: boolean;
}

/** The type is large already, and the board must leave room for the rest of the screen. */
const SCALE_MOST = 1.3;

export const Signboard = ({ picture, glance, aside, words, button, footnote, idle }: SignboardProps): ReactNode => (
  <View
    testID="signboard"
    className={`mx-4 my-2 overflow-hidden rounded-banner border border-primary ${idle ? "bg-faint" : "bg-primary"}`}
  >
    <View className="flex-row items-center gap-3 px-3 py-2">
      {picture}
      <View className="flex-1 pt-1">
        {glance ? (
          <View className="flex-row items-center">
            <Text className="flex-1" variant="display" maxFontSizeMultiplier={SCALE_MOST}>
              {glance}
              {aside ? <Text variant="heading">{` ${aside}`}</Text> : null}
            </Text>
            <View className="-my-1 -mr-1">{button}</View>
          </View>
        ) : null}
        <Text aria-live="polite" variant="heading" maxFontSizeMultiplier={SCALE_MOST} numberOfLines={3}>
          {words}
        </Text>
      </View>
    </View>
    {footnote ? (
      <Text
        variant="label"
        color="title"
        maxFontSizeMultiplier={SCALE_MOST}
        numberOfLines={1}
        className="bg-soft px-3 py-1"
      >
        {footnote}
      </Text>
    ) : null}
  </View>
);
