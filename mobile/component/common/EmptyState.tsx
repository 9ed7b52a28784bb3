import type { ReactNode } from "react";
import { View } from "react-native";
import { Message, type MessageProps } from "./Message";
import { Ornament } from "./Ornament";
import { Pill, type PillProps } from "./Pill";

export interface EmptyStateProps extends MessageProps {
  action?: PillProps;
  /** Under the pill. */
  children?: ReactNode;
}

export const EmptyState = ({ picture, action, children, ...message }: EmptyStateProps): ReactNode => (
  <View className="w-full max-w-sm grow justify-center gap-3 self-center p-4">
    <Message picture={<Ornament>{picture}</Ornament>} {...message} />
    {action && <Pill className="mt-3" {...action} />}
    {children}
  </View>
);
