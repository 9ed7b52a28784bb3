import { shareAsync } from "expo-sharing";
import { beforeEach, expect, test, vi } from "vitest";
import { disk, File } from "@/testing/expoFileSystem";
import { platformArchive } from "./platformArchive";

vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-file-system", () => import("@/testing/expoFileSystem"));

const [cache, download] = [disk.files, File.downloadFileAsync];
const headers = { Authorization: "Bearer token" };

const TOO_MANY = { kind: "busy", status: 429, message: "Wait." };

const saveWhenSent = (bytes: string, failure?: string) => {
  download.mockImplementation(async (_url, file) => {
    file.write(Buffer.from(bytes));
    return failure ? Promise.reject(new Error(failure)) : file;
  });
  const client = { ask: vi.fn().mockResolvedValue(TOO_MANY), authorization: async () => headers };
  return platformArchive.save({ apiUrl: "https://passport.test", client, closed: new AbortController().signal });
};

beforeEach(() => void vi.clearAllMocks());

test("the archive is downloaded with the token, shared, and removed when forgotten", async () => {
  expect((await saveWhenSent("PK\x03\x04")).kind).toBe("ok");
  expect(download.mock.lastCall).toMatchObject(["https://passport.test/me/export", {}, { headers }]);
  expect(shareAsync).toHaveBeenCalledWith(
    [...cache.keys()][0],
    expect.objectContaining({ mimeType: "application/zip" }),
  );
  platformArchive.forget();
  expect(cache.size).toBe(0);
});

test.each([
  ["a Wi-Fi sign-in page", "<html>", undefined],
  ["half of an archive", "PK\x03", "The network connection was lost."],
])("%s is neither shared nor kept", async (_, bytes, failure) => {
  expect((await saveWhenSent(bytes, failure)).kind).toBe("unreachable");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(cache.size).toBe(0);
});

test.each([
  ["iOS", "Unable to download a file: response has status 429"],
  ["Android", "Unable to download a file: response has status: 429"],
])("a download that is turned away on %s gives the server's reason", async (_, failure) => {
  expect(await saveWhenSent("", failure)).toEqual(TOO_MANY);
});
