import { Overpass_400Regular } from "@expo-google-fonts/overpass/400Regular";
import { Overpass_600SemiBold } from "@expo-google-fonts/overpass/600SemiBold";
import { Overpass_800ExtraBold } from "@expo-google-fonts/overpass/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { fonts } from "./tokens";

/** True once text can be drawn. If a font fails to load, the system's stands in for it. */
export const useBundledFonts = (): boolean => {
  const [loaded, failure] = useFonts({
    [fonts.regular]: Overpass_400Regular,
    [fonts.semibold]: Overpass_600SemiBold,
    [fonts.bold]: Overpass_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || failure !== null;
};
