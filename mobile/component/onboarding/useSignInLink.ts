import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useSnackbar } from "@/component/common/Snackbar";
import { useAppDispatch } from "@/store/hooks";
import { confirmLink } from "@/store/session/sessionCommands";
import { selectUserId } from "@/store/session/sessionSlice";
import type { RootState } from "@/store/store";
import { watchSignInLinks } from "./signInLinks";

export interface OpenedLink {
  signingIn: boolean;
  failure: string | null;
  dismissFailure: () => void;
}

/** Signs in with each emailed link that opens the app. */
export const useSignInLink = (): OpenedLink => {
  const { t } = useTranslation("onboarding");
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showSnack = useSnackbar();
  const [signingIn, setSigningIn] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    const open = async (token: string): Promise<void> => {
      setSigningIn(true);
      const outcome = await dispatch(confirmLink({ token }));
      setSigningIn(false);
      setFailure(outcome.ok ? null : outcome.message);
    };
    return watchSignInLinks((token, mayBeOld) => {
      // Anyone can send a link to their own account, so a link never replaces a session.
      if (!selectUserId(store.getState())) void open(token);
      else if (!mayBeOld) showSnack({ message: t("alreadySignedIn"), error: true });
    });
  }, [dispatch, showSnack, store, t]);

  return { signingIn, failure, dismissFailure: () => setFailure(null) };
};
