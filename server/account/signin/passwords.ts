import { hash, verify } from "@node-rs/argon2";
import type { PasswordSignIn, SignedIn } from "@passport/core/wire/account";
import { ApiError } from "../../http/errors";
import type { Services } from "../../services";
import { userOf } from "../profile/users";
import { type Attempt, countAttempts, forgetAttempts } from "./attempts";
import { startSession } from "./sessions";

// Keyboards differ in how they compose accents, and the same password must match from each.
const composed = (password: string): string => password.normalize("NFKC");

export const hashPassword = (password: string): Promise<string> => hash(composed(password));

export const signInByPassword = async (
  services: Services,
  { email, password }: PasswordSignIn,
  network: string,
): Promise<SignedIn> => {
  const { db, now } = services;
  const guesses: Attempt[] = [
    ["passwordsFromNetworkAtAddress", network, email],
    ["passwordsAtAddress", email],
  ];
  await countAttempts(services, guesses);
  const row = await db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
  // With nothing to check, hashing takes as long as a check would.
  const matches = row?.passwordHash
    ? await verify(row.passwordHash, composed(password))
    : !(await hashPassword(password));
  if (!row || !matches) throw new ApiError(401, "bad_password", "That address and password do not match.");
  await forgetAttempts(services, guesses);
  return { token: await startSession(db, row.id, now()), user: userOf(row) };
};
