import { File, Paths } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker, PickedFile, Picture } from "./photoDevice";

const rendered = async (context: ImageManipulatorContext): Promise<Picture> => {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    resized: (size) => rendered(ImageManipulator.manipulate(image).resize(size)),
    toJpeg: async (compress) => {
      const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return file.bytes().finally(() => file.delete());
    },
    release: () => image.release(),
  };
};

const pickedFile = ({ uri, fileName }: ImagePicker.ImagePickerAsset): PickedFile => ({
  name: fileName ?? Paths.basename(uri),
  read: () => new File(uri).bytes(),
  // Both platforms turn the picture upright as they load it.
  decode: () => rendered(ImageManipulator.manipulate(uri)),
  discard: () => Promise.resolve().then(() => new File(uri).delete()),
});

// At full quality both pickers copy the library's file as it is, so its fingerprint and date come through.
const UNTOUCHED: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

export const platformPicker: PhotoPicker = {
  pick: async (source, allowsMultipleSelection) => {
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
    const { assets } = await (source === "camera"
      ? ImagePicker.launchCameraAsync(UNTOUCHED)
      : ImagePicker.launchImageLibraryAsync({ ...UNTOUCHED, allowsMultipleSelection }));
    return assets?.map(pickedFile) ?? [];
  },
  recover: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? (result.assets?.map(pickedFile) ?? []) : [];
  },
};
