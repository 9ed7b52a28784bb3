import { UNREACHABLE } from "@/services/backend/answer";
import type { SocialCall } from "@/services/social/socialApi";
import { outcomeOf, type Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";

export const callServer =
  <Data>(call: SocialCall<Data>): AppThunk<Promise<Outcome<{ data: Data }>>> =>
  async (_dispatch, _getState, { account }) =>
    outcomeOf(account ? await call(account.client) : UNREACHABLE);
