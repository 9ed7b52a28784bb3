import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/component/common/Icon";
import { usePhotoUri } from "./usePhotoUri";

interface PhotoThumbnailProps {
  photoId: string;
  /** Without a size it is a square as wide as its parent. */
  size?: number;
}

/** One of the traveller's own photos. Screen readers skip it, so the control around it carries the label. */
export const PhotoThumbnail = ({ photoId, size }: PhotoThumbnailProps): ReactNode => {
  const uri = usePhotoUri(photoId, "thumb");
  return (
    <View
      aria-hidden
      className="aspect-square items-center justify-center overflow-hidden rounded-tile bg-fill"
      style={{ width: size ?? "100%" }}
    >
      {uri === null && <Icon name="image-outline" size={28} color="outline" />}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};
