import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { TEXT_GROWTH } from "@/theme/tokens";
import { Text } from "./Text";

interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const Segments = <Value extends string>({ options, value, onChange }: SegmentsProps<Value>): ReactNode => (
  <View role="tablist" className="flex-row">
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="tab"
          aria-label={option.count === undefined ? undefined : `${option.label}, ${option.count}`}
          aria-selected={chosen}
          onPress={() => onChange(option.value)}
          className={`min-h-12 flex-1 flex-row items-center justify-center gap-2 border-b-2 px-1 active:opacity-60 ${chosen ? "border-title bg-pale" : "border-quiet bg-page"}`}
        >
          {option.count !== undefined && (
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-title px-1.5 pt-0.5">
              <Text variant="tag" color="page" maxFontSizeMultiplier={TEXT_GROWTH.onPicture}>
                {option.count}
              </Text>
            </View>
          )}
          <Text
            variant={chosen ? "strong" : "body"}
            maxFontSizeMultiplier={TEXT_GROWTH.inColumn}
            className="shrink pt-0.5 text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
