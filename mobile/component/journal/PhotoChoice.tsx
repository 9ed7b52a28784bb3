import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Choice } from "@/component/common/Choice";
import { Text } from "@/component/common/Text";
import { PhotoThumbnail } from "@/component/vault/PhotoThumbnail";
import { selectStopsById } from "@/store/catalogue/catalogue";
import { useAppSelector } from "@/store/hooks";
import { selectPhotosToLink } from "@/store/journal/journalSelectors";

interface PhotoChoiceProps {
  stopId: string | null;
  onChoose: (photoId: string) => void;
  onClose: () => void;
}

export const PhotoChoice = ({ stopId, onChoose, onClose }: PhotoChoiceProps): ReactNode => {
  const { t } = useTranslation("journal");
  const photos = useAppSelector((state) => selectPhotosToLink(state, stopId));
  const stops = useAppSelector(selectStopsById);
  if (photos.length === 0) {
    return <Choice title={t("photo.link")} onClose={onClose} lead={<Text>{t("photo.none")}</Text>} />;
  }
  return (
    <Choice title={t("photo.link")} onClose={onClose}>
      <FlashList
        nestedScrollEnabled
        numColumns={3}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item: photo, index }) => (
          <Pressable
            role="button"
            aria-label={photo.caption || t("photo.choice", { number: index + 1, stop: stops[photo.stopId]?.name })}
            onPress={() => onChoose(photo.id)}
            className="p-1 active:opacity-60"
          >
            <PhotoThumbnail photoId={photo.id} />
          </Pressable>
        )}
      />
    </Choice>
  );
};
