import type { PixelSize } from "@passport/core/photos/fitting";

export type FileBytes = Uint8Array<ArrayBuffer>;
export type PhotoSource = "camera" | "library";

/** A decoded picture, upright whatever its EXIF orientation was. */
export interface Picture extends PixelSize {
  resized(size: PixelSize): Promise<Picture>;
  /** `quality` is from 0 to 1. */
  toJpeg(quality: number): Promise<FileBytes>;
  /** A camera's picture takes 50 MB or more, which cannot wait for the garbage collector. */
  release(): void;
}

/** A file that the traveller chose. It lies where the system may purge it. */
export interface PickedFile {
  name: string;
  read(): Promise<FileBytes>;
  decode(): Promise<Picture>;
  /** Removes the picker's copy, which still has the camera's position in it. */
  discard(): Promise<void>;
  /** Moves it to an account's files, with other bytes of the same length. On a phone that needs no free space. */
  keepAs(userId: string, name: string, bytes: FileBytes): Promise<void>;
}

/** One account's files in the app's own storage. Only names are ever stored, because iOS moves the folder on update. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  /** The file is there whole, or not at all. */
  save(name: string, bytes: FileBytes): Promise<void>;
  read(name: string): Promise<FileBytes | null>;
  /** What an image view can show. Good until the app closes. */
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PhotoPicker {
  /** Empty if the traveller backs out. Only the camera needs a permission. */
  pick(source: PhotoSource, many: boolean): Promise<PickedFile[] | "denied">;
  /** What was picked when Android killed the app behind the camera. */
  recover(): Promise<PickedFile[]>;
  /** A file that `keepAs` moved. */
  reopen(userId: string, name: string): PickedFile;
  /** Removes the picker's copies that a killed app left. It does nothing once this run has used the picker. */
  dropLeftovers(): Promise<void>;
}

export interface PhotoDevice {
  picker: PhotoPicker;
  filesOf(userId: string): PhotoFiles;
  sha256(bytes: FileBytes): Promise<ArrayBuffer>;
}
