import type { FriendList, FriendRequest } from "@passport/core/wire/social";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Animation } from "@/component/art/Animation";
import { EmptyState } from "@/component/common/EmptyState";
import { Section } from "@/component/common/Section";
import { Segments } from "@/component/common/Segments";
import { readFriends } from "@/services/social/socialApi";
import { useRemote } from "@/store/social/useRemote";
import { FriendPills } from "./FriendPills";
import { RemoteView } from "./RemoteView";
import { TravelerRow } from "./TravelerRow";

export const FriendLists = (): ReactNode => {
  const { t } = useTranslation("social");
  const remote = useRemote(readFriends);
  const [segment, setSegment] = useState<"friends" | "requests">("friends");

  const empty = (kind: "noFriends" | "noRequests"): ReactNode => (
    <EmptyState
      picture={<Animation name="friends" size={200} />}
      title={t(`friends.${kind}.title`)}
      message={t(`friends.${kind}.message`)}
    />
  );

  const requestSection = (side: "incoming" | "outgoing", requests: FriendRequest[]): ReactNode =>
    requests.length > 0 && (
      <Section title={t(`friends.${side}`)}>
        {requests.map(({ id, traveler }) => (
          <TravelerRow key={id} traveler={traveler}>
            <FriendPills
              traveler={traveler}
              relation={side === "incoming" ? "requestReceived" : "requestSent"}
              requestId={id}
              onChanged={remote.reload}
            />
          </TravelerRow>
        ))}
      </Section>
    );

  const chosenList = ({ items, incoming, outgoing }: FriendList): ReactNode => {
    if (segment === "requests") {
      if (incoming.length + outgoing.length === 0) return empty("noRequests");
      return (
        <>
          {requestSection("incoming", incoming)}
          {requestSection("outgoing", outgoing)}
        </>
      );
    }
    if (items.length === 0) return empty("noFriends");
    return (
      <View className="gap-2">
        {items.map((traveler) => (
          <TravelerRow key={traveler.id} traveler={traveler} />
        ))}
      </View>
    );
  };

  return (
    <RemoteView remote={remote}>
      {(list) => (
        <>
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              { value: "friends", label: t("friends.title"), count: list.items.length },
              { value: "requests", label: t("friends.requests"), count: list.incoming.length + list.outgoing.length },
            ]}
          />
          {chosenList(list)}
        </>
      )}
    </RemoteView>
  );
};
