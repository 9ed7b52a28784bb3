import { join } from "node:path";
import { createDiskStore } from "./diskStore";
import type { FileStore } from "./fileStore";
import { createS3Store, type S3Settings } from "./s3Store";

export interface FileStoreSettings {
  dataDir: string;
  s3?: S3Settings | null;
}

/** The S3-compatible store when one is set, or else the `photos` folder of the data folder. */
export const openFileStore = ({ dataDir, s3 }: FileStoreSettings): FileStore =>
  s3 ? createS3Store(s3) : createDiskStore(join(dataDir, "photos"));
