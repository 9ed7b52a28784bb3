import { newPassword, profilePatch, type User, user } from "@passport/core/wire/account";
import type { App } from "../../http/createApp";
import type { Services } from "../../services";
import { countAttempts } from "../signin/attempts";
import { hashPassword } from "../signin/passwords";
import { keyedWrite, type Owner, type UserWrite } from "../sync/userWrite";
import { patchProfile, updateProfile } from "./editProfile";
import { ownRow, userOf } from "./users";

const currentUser = async ({ db, userId }: Owner): Promise<User> => userOf(await ownRow(db, userId));

export const profileRoutes = (app: App, services: Services): void => {
  app.get("/me", { schema: { summary: "The account", response: { 200: user } } }, ({ session }) =>
    currentUser({ db: services.db, userId: session.userId }),
  );

  app.put(
    "/me",
    {
      schema: { summary: "Changes the name, the units or what is shared", body: profilePatch, response: { 200: user } },
    },
    (request) => keyedWrite(services, request, (write) => patchProfile(write, request.body), currentUser),
  );

  app.put(
    "/me/password",
    {
      config: { unbatched: true },
      schema: {
        summary: "Sets the password. Replacing one ends the other sessions",
        body: newPassword,
        response: { 200: user },
      },
    },
    async (request) => {
      const { userId, tokenHash } = request.session;
      await countAttempts(services, [["passwordChanges", userId]]);
      const passwordHash = await hashPassword(request.body.password);
      const setPassword = async (write: UserWrite): Promise<void> => {
        if ((await currentUser(write)).hasPassword) {
          await write.db
            .deleteFrom("sessions")
            .where("userId", "=", userId)
            .where("tokenHash", "<>", tokenHash)
            .execute();
        }
        await updateProfile(write, { passwordHash });
      };
      return keyedWrite(services, request, setPassword, currentUser);
    },
  );
};
