import { describe, expect, test } from "vitest";
import { httpClient, noContent } from "./httpClient";

describe.each([
  { responseType: "blob", carrying: (text: string) => new Blob([text]) },
  { responseType: "arraybuffer", carrying: (text: string) => new TextEncoder().encode(text).buffer },
] as const)("a request for a file ($responseType)", ({ responseType, carrying }) => {
  const answerTo = (status: number, text: string) =>
    httpClient("https://passport.test", {
      httpAdapter: async (config) => {
        return { config, status, statusText: "", headers: { "retry-after": "60" }, data: carrying(text) };
      },
    })({ url: "/file", responseType }, noContent);

  test("gives the server's own reason for a 429 and a 401", async () => {
    const error = { code: "no", message: "That’s too many." };
    const text = JSON.stringify({ error });
    expect(await answerTo(429, text)).toEqual({ kind: "busy", status: 429, ...error, retryAfterMs: 60_000 });
    expect(await answerTo(401, text)).toEqual({ kind: "refused", status: 401, ...error });
  });

  test("ruling 14: takes a Wi-Fi sign-in page's 401 for no answer", async () => {
    expect(await answerTo(401, "<html>Sign in</html>")).toEqual({ kind: "unreachable" });
  });
});
