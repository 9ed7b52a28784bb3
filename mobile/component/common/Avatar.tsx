import { Image, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { IconDisc } from "./IconDisc";

interface AvatarProps {
  source?: ImageSource | null;
  size?: number;
  /** Adds the pencil badge, and makes the picture a button. */
  edit?: { label: string; onPress: () => void };
}

export const Avatar = ({ source, size = 44, edit }: AvatarProps): ReactNode => {
  const picture = (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border-2 border-primary bg-faint"
      style={{ width: size, height: size }}
    >
      <Icon name="account" size={Math.round(size * 0.6)} color="label" />
      {source && (
        <Image source={source} alt="" cachePolicy="memory" contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
  if (!edit) return picture;
  return (
    <Pressable
      role="button"
      aria-label={edit.label}
      onPress={() => edit.onPress()}
      className="self-center active:opacity-60"
    >
      {picture}
      <View className="absolute bottom-0 right-0">
        <IconDisc icon="pencil" size={32} fill="title" color="page" />
      </View>
    </Pressable>
  );
};
