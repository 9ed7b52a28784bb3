import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineLine } from "@/component/unsent/OfflineLine";
import { GUTTER } from "@/theme/tokens";
import type { IconButtonProps } from "./IconButton";
import { ScreenHeader } from "./ScreenHeader";

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  action?: IconButtonProps;
  /** False for a list or a map, which then fills the page to its edges and scrolls by itself. */
  scroll?: boolean;
  /** Pinned to the bottom, above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Screen = ({ title, action, scroll = true, footer, children }: ScreenProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const inPages = useContext(NavigationContext) !== undefined;
  const homeBar = inTabs ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: homeBar }}>
      {title !== undefined && <ScreenHeader title={title} back={!inTabs} action={action} />}
      {inPages && <OfflineLine />}
      {scroll ? (
        <KeyboardAwareScrollView
          // A page with no control in it must still scroll by keyboard.
          tabIndex={0}
          bottomOffset={(footer ? footerHeight : 0) + 2 * GUTTER}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingTop: GUTTER / 2 }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBar }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 border-t border-quiet bg-page px-4 py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};
