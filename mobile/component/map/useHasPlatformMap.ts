import { useAppSelector } from "@/store/hooks";
import { selectOffline } from "@/store/sync/syncSlice";
import { PlatformMap } from "./PlatformMap";

/** Without it the atlas is shown, which has no streets. */
export const useHasPlatformMap = (): boolean => !useAppSelector(selectOffline) && PlatformMap !== null;
