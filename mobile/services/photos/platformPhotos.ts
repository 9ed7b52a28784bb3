import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { PhotoDevice } from "./photoDevice";
import { platformFiles } from "./platformFiles";
import { platformPicker } from "./platformPicker";

export const platformPhotos: PhotoDevice = {
  picker: platformPicker,
  filesOf: platformFiles,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
