import type { ReactNode } from "react";
import { Dialog } from "./Dialog";
import { Message, type MessageProps } from "./Message";

interface ResultCardProps extends MessageProps {
  visible: boolean;
  onDismiss: () => void;
  /** The pills, and anything else under the message. */
  children: ReactNode;
}

export const ResultCard = ({ visible, onDismiss, children, ...message }: ResultCardProps): ReactNode => (
  <Dialog visible={visible} label={message.title} onDismiss={onDismiss}>
    <Message {...message} />
    {children}
  </Dialog>
);
