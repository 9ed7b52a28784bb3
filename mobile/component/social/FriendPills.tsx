import type { Traveler } from "@passport/core/wire/social";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Pill } from "@/component/common/Pill";
import { SideBySide } from "@/component/common/SideBySide";
import { answerRequest, removeFriend, requestFriend, type SocialCall } from "@/services/social/socialApi";
import { useFriendAction } from "@/store/social/useFriendAction";

type PillName = "add" | "accept" | "decline" | "withdraw";

interface FriendPillsProps {
  traveler: Traveler;
  relation: "none" | "requestSent" | "requestReceived";
  /** Without it, a received request can be accepted but not declined. */
  requestId?: string;
  onChanged: () => Promise<void>;
}

const callsFor = ({ traveler, relation, requestId }: FriendPillsProps): [PillName, SocialCall<unknown>][] => {
  if (relation === "requestSent") return [["withdraw", removeFriend(traveler.id)]];
  if (!requestId) return [[relation === "none" ? "add" : "accept", requestFriend(traveler.id)]];
  return [
    ["decline", answerRequest(requestId, "declined")],
    ["accept", answerRequest(requestId, "accepted")],
  ];
};

/** What can be done about someone who is not a friend yet. In a recycling list it needs a key, as it holds state. */
export const FriendPills = (props: FriendPillsProps): ReactNode => {
  const { t } = useTranslation("social");
  const { running, problem, run } = useFriendAction<PillName>(props.onChanged);
  return (
    <View className="gap-2">
      <SideBySide>
        {callsFor(props).map(([name, call]) => (
          <Pill
            key={name}
            small
            kind={name === "add" || name === "accept" ? "primary" : "neutral"}
            label={t(`friends.${name}.label`)}
            spokenLabel={t(`friends.${name}.spoken`, { name: props.traveler.displayName })}
            busy={running === name}
            onPress={() => void run(name, call)}
            className="flex-1"
          />
        ))}
      </SideBySide>
      <ErrorLine message={problem} />
    </View>
  );
};
