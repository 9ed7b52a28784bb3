import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/component/common/Icon";
import { useServerPicture } from "@/component/vault/useServerPicture";

interface SharedPictureProps {
  path: string;
  aspectRatio: number;
}

export const SharedPicture = ({ path, aspectRatio }: SharedPictureProps): ReactNode => {
  const source = useServerPicture(path);
  return (
    <View
      aria-hidden
      className="w-full items-center justify-center overflow-hidden rounded-tile bg-fill"
      style={{ aspectRatio }}
    >
      <Icon name="image-outline" size={28} color="outline" />
      {source && <Image source={source} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
};
