import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useSnackbar } from "@/component/common/Snackbar";
import { useAppDispatch } from "@/store/hooks";
import { confirmLink } from "@/store/session/sessionCommands";
import { selectUserId } from "@/store/session/sessionSlice";
import type { RootState } from "@/store/store";
import { watchSignInLinks } from "./signInLinks";

/** Signs in with each emailed link that opens the app. True while it does. */
export const useSignInLink = (): boolean => {
  const { t } = useTranslation("onboarding");
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showSnack = useSnackbar();
  const [signingIn, setSigningIn] = useState(false);

  useEffect(() => {
    const open = async (token: string): Promise<void> => {
      // Anyone can send a link to their own account, so a link never replaces a session.
      if (selectUserId(store.getState())) return showSnack({ message: t("alreadySignedIn"), error: true });
      setSigningIn(true);
      const outcome = await dispatch(confirmLink({ token }));
      setSigningIn(false);
      if (!outcome.ok) showSnack({ message: outcome.message, error: true });
    };
    return watchSignInLinks((token) => void open(token));
  }, [dispatch, showSnack, store, t]);

  return signingIn;
};
