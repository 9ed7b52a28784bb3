import { tooMany } from "../../http/errors";
import type { Services } from "../../services";
import { DAY_MS, MINUTE_MS } from "../durations";
import { readDisguise } from "./secrets";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const WAIT = "Too many tries. Wait a few minutes, then try again.";
const USE_NEWEST = "Several sign-in emails are on their way. Use the newest, or try again in a few minutes.";
// A link cannot be guessed, so no amount of guessing stops one from working.
const USE_LINK = "Too many wrong codes. Open the link in the email instead.";
const ASK_FOR_LINK = "Too many wrong passwords. Sign in with an emailed link, or wait a few minutes.";

export const LIMITS = {
  signInsFromNetwork: { most: 600, windowMs: QUARTER_HOUR_MS, message: WAIT },
  linksToAddress: { most: 10, windowMs: QUARTER_HOUR_MS, message: USE_NEWEST },
  codesAtAddress: { most: 10, windowMs: QUARTER_HOUR_MS, message: USE_LINK },
  codesAtAddressDaily: { most: 50, windowMs: DAY_MS, message: USE_LINK },
  passwordsFromNetworkAtAddress: { most: 10, windowMs: QUARTER_HOUR_MS, message: ASK_FOR_LINK },
  passwordsAtAddress: { most: 50, windowMs: QUARTER_HOUR_MS, message: ASK_FOR_LINK },
  passwordChanges: { most: 20, windowMs: QUARTER_HOUR_MS, message: WAIT },
  friendRequests: { most: 200, windowMs: DAY_MS, message: "That is a lot of friend requests. Try again tomorrow." },
  exports: { most: 10, windowMs: QUARTER_HOUR_MS, message: WAIT },
};

/** A limit, and whom it is counted for. */
export type Attempt = [limit: keyof typeof LIMITS, ...subject: string[]];

/** Counts in the database, so that limits hold across processes, and before the work, so that racing gains nothing. */
export const countAttempts = async ({ db, now }: Services, attempts: Attempt[]): Promise<void> => {
  const disguise = await readDisguise(db);
  for (const attempt of attempts) {
    const { most, windowMs, message } = LIMITS[attempt[0]];
    const fresh = { key: disguise(...attempt), count: 1, expiresAt: now() + windowMs };
    const { count, expiresAt } = await db
      .insertInto("attempts")
      .values(fresh)
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((eb) => {
          const ifLapsed = eb.case().when("attempts.expiresAt", "<=", now());
          return {
            count: ifLapsed
              .then(1)
              .else(eb("attempts.count", "+", 1))
              .end(),
            expiresAt: ifLapsed.then(eb.ref("excluded.expiresAt")).else(eb.ref("attempts.expiresAt")).end(),
          };
        }),
      )
      .returning(["count", "expiresAt"])
      .executeTakeFirstOrThrow();
    if (count > most) throw tooMany(message, expiresAt - now());
  }
};

export const forgetAttempts = async ({ db }: Services, attempts: Attempt[]): Promise<void> => {
  const disguise = await readDisguise(db);
  const keys = attempts.map((attempt) => disguise(...attempt));
  await db.deleteFrom("attempts").where("key", "in", keys).execute();
};
