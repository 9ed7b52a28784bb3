import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/component/common/Icon";
import { RoadTripMode } from "@/component/drive/RoadTripMode";
import { Journal } from "@/component/journal/Journal";
import { RouteMapScreen } from "@/component/map/RouteMapScreen";
import { Passport } from "@/component/passport/Passport";
import { Vault } from "@/component/vault/Vault";
import { colors, fonts, typeScale } from "@/theme/tokens";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 64;
const ICONS: Record<keyof TabRoutes, IconName> = {
  Passport: "passport",
  Drive: "steering",
  Map: "map-outline",
  Vault: "image-multiple-outline",
  Journal: "notebook-outline",
};

export const Tabs = (): ReactNode => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarLabelPosition: "below-icon",
        // The bar has a fixed height, and five labels share its width.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.body,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: "normal",
          fontSize: typeScale.xs[0],
          lineHeight: typeScale.xs[1],
          marginTop: 4,
        },
        tabBarIcon: ({ focused }) => (
          <View
            className={`h-[30px] w-14 items-center justify-center rounded-full ${focused ? "bg-primary" : "bg-transparent"}`}
          >
            <Icon name={ICONS[route.name]} size={22} color={focused ? "title" : "body"} />
          </View>
        ),
      })}
    >
      <Tab.Screen name="Passport" component={Passport} />
      <Tab.Screen name="Drive" component={RoadTripMode} />
      <Tab.Screen name="Map" component={RouteMapScreen} />
      <Tab.Screen name="Vault" component={Vault} />
      <Tab.Screen name="Journal" component={Journal} />
    </Tab.Navigator>
  );
};
