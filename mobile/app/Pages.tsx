import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Badges } from "@/component/badges/Badges";
import { CheckIn } from "@/component/checkin/CheckIn";
import { Detour } from "@/component/drive/Detour";
import { RouteSteps } from "@/component/drive/RouteSteps";
import { EntryEditor } from "@/component/journal/EntryEditor";
import { YourData } from "@/component/privacy/YourData";
import { Friends } from "@/component/social/Friends";
import { Leaderboard } from "@/component/social/Leaderboard";
import { ProfilePrivacy } from "@/component/social/ProfilePrivacy";
import { PublicProfile } from "@/component/social/PublicProfile";
import { Unsent } from "@/component/unsent/Unsent";
import { PhotoViewer } from "@/component/vault/PhotoViewer";
import type { PassportRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<PassportRoutes>();

export const Pages = (): ReactNode => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="CheckIn" component={CheckIn} />
    <Stack.Screen name="Unsent" component={Unsent} />
    <Stack.Screen name="Detour" component={Detour} />
    <Stack.Screen name="RouteSteps" component={RouteSteps} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewer} />
    <Stack.Screen name="EntryEditor" component={EntryEditor} />
    <Stack.Screen name="Badges" component={Badges} />
    <Stack.Screen name="YourData" component={YourData} />
    <Stack.Screen name="ProfilePrivacy" component={ProfilePrivacy} />
    <Stack.Screen name="Friends" component={Friends} />
    <Stack.Screen name="PublicProfile" component={PublicProfile} />
    <Stack.Screen name="Leaderboard" component={Leaderboard} />
  </Stack.Navigator>
);
