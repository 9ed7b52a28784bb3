/** The token in `routestamp://sign-in#token=…` or `https://host/sign-in#token=…`. */
export const tokenIn = (url: string | null): string | undefined => /\/sign-in\/?#token=([\w-]+)/.exec(url ?? "")?.[1];
