import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/component/common/Text";
import { useSmallScreen } from "@/component/common/useSmallScreen";
import { TEXT_GROWTH } from "@/theme/tokens";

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

/** Its type is large already and grows little, since the board must leave room for the map. */
export const Signboard = ({ picture, glance, aside, words, button, footnote, idle }: SignboardProps): ReactNode => {
  const small = useSmallScreen();
  const wordsVariant = small ? "strong" : "heading";
  return (
    <View
      testID="signboard"
      className={`overflow-hidden rounded-banner border border-primary ${idle ? "bg-faint" : "bg-primary"}`}
    >
      <View className="flex-row items-center gap-3 px-3 py-2">
        {picture}
        <View className="flex-1 pt-1">
          {glance ? (
            <Text
              className={button ? "min-h-9 pr-10" : ""}
              variant={small ? "headline" : "display"}
              maxFontSizeMultiplier={TEXT_GROWTH.onPicture}
            >
              {glance}
              {aside ? <Text variant={wordsVariant}>{` ${aside}`}</Text> : null}
            </Text>
          ) : null}
          <Text
            aria-live="polite"
            variant={wordsVariant}
            maxFontSizeMultiplier={TEXT_GROWTH.onPicture}
            numberOfLines={3}
          >
            {words}
          </Text>
        </View>
      </View>
      {footnote ? (
        <Text
          variant="label"
          color="title"
          maxFontSizeMultiplier={TEXT_GROWTH.onPicture}
          numberOfLines={1}
          className="bg-soft px-3 py-1"
        >
          {footnote}
        </Text>
      ) : null}
      {/* Last, so that a screen reader does not read it between the distance and the turn. */}
      {button ? <View className="absolute right-2 top-1">{button}</View> : null}
    </View>
  );
};
