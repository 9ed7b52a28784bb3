import { errorReply } from "@passport/core/wire/fields";

interface ServerSaid {
  status: number;
  code: string;
  message: string;
}

export type Failure =
  /** No reply, or one that is not our own JSON, such as a Wi-Fi sign-in page. */
  | { kind: "unreachable" }
  /** A 4xx other than 408 and 429: sending the same again will not help. */
  | ({ kind: "refused" } & ServerSaid)
  /** A 408, 429 or 5xx. */
  | ({ kind: "busy"; retryAfterMs: number } & ServerSaid);

export type Answer<Data> = { kind: "ok"; data: Data } | Failure;

export const UNREACHABLE: Failure = { kind: "unreachable" };

export const failureFrom = (status: number, body: unknown, retryAfterS = 0): Failure => {
  const { data } = errorReply.safeParse(body);
  if (!data || status < 400) return UNREACHABLE;
  return status >= 500 || status === 408 || status === 429
    ? { kind: "busy", status, ...data.error, retryAfterMs: retryAfterS * 1000 }
    : { kind: "refused", status, ...data.error };
};
