import {
  foundTravelers,
  friendList,
  friendship,
  leaderboardPage,
  publicProfile,
  type FoundTraveler,
  type FriendAnswer,
  type FriendList,
  type Friendship,
  type LeaderboardPage,
  type LeaderboardScope,
  type PublicProfile,
} from "@passport/core/wire/social";
import type { AccountClient } from "@/services/backend/accountClient";
import type { Answer } from "@/services/backend/answer";
import { noContent } from "@/services/backend/httpClient";

/** Other travellers can stop sharing at any moment, so these calls are never queued and their answers never stored. */
export type SocialCall<Data> = (client: AccountClient) => Promise<Answer<Data>>;

export const searchTravelers =
  (name: string): SocialCall<{ items: FoundTraveler[] }> =>
  (client) =>
    client.ask({ url: "/travelers", params: { name } }, foundTravelers);

export const readTraveler =
  (userId: string): SocialCall<PublicProfile> =>
  (client) =>
    client.ask({ url: `/travelers/${userId}` }, publicProfile);

export const readFriends: SocialCall<FriendList> = (client) => client.ask({ url: "/friends" }, friendList);

/** To someone who has already asked, this accepts. */
export const requestFriend =
  (toUserId: string): SocialCall<Friendship> =>
  (client) =>
    client.ask({ method: "POST", url: "/friends/requests", data: { toUserId } }, friendship);

export const answerRequest =
  (requestId: string, status: FriendAnswer["status"]): SocialCall<Friendship> =>
  (client) =>
    client.ask({ method: "PATCH", url: `/friends/requests/${requestId}`, data: { status } }, friendship);

/** Also withdraws a request. */
export const removeFriend =
  (userId: string): SocialCall<true> =>
  (client) =>
    client.ask({ method: "DELETE", url: `/friends/${userId}` }, noContent);

export const readLeaderboard =
  (scope: LeaderboardScope, cursor?: string): SocialCall<LeaderboardPage> =>
  (client) =>
    client.ask({ url: "/leaderboard", params: { scope, cursor } }, leaderboardPage);
