import type { ReactNode } from "react";
import { View } from "react-native";
import type { Photo } from "@passport/core/wire/photos";
import { TILES_IN_A_ROW } from "@/store/vault/vaultSelectors";
import { PhotoTile } from "./PhotoTile";

interface TileRowProps {
  photos: readonly Photo[];
  first: number;
}

export const TileRow = ({ photos, first }: TileRowProps): ReactNode => (
  <View className="flex-row gap-2">
    {Array.from({ length: TILES_IN_A_ROW }, (_, column) => {
      const photo = photos[column];
      // Keyed by column, so that a recycled row keeps its views.
      return photo ? (
        <PhotoTile key={column} photo={photo} number={first + column + 1} />
      ) : (
        <View key={column} className="flex-1" />
      );
    })}
  </View>
);
