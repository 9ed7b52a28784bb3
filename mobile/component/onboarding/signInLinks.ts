import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { tokenIn } from "./tokenIn";

/** Reports the token of the link that launched the app, and of each link opened while it runs. */
export const watchSignInLinks = (onToken: (token: string) => void): (() => void) => {
  const read = (url: string | null): void => {
    const token = tokenIn(url);
    if (!token) return;
    clearInitialURL();
    onToken(token);
  };
  read(getLinkingURL());
  const subscription = addEventListener("url", ({ url }) => read(url));
  return () => subscription.remove();
};

/** Only a browser can run the app twice. */
export const passLinkOn = (): boolean => false;
