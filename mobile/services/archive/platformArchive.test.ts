import { shareAsync } from "expo-sharing";
import { beforeEach, expect, test, vi } from "vitest";
import { platformArchive } from "./platformArchive";

const { cache, download } = vi.hoisted(() => ({ cache: new Map<string, string>(), download: vi.fn() }));

vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    static downloadFileAsync = download;
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    get exists() {
      return cache.has(this.uri);
    }
    delete = () => cache.delete(this.uri);
    open = () => ({
      readBytes: (count: number) => Buffer.from(cache.get(this.uri)!).subarray(0, count),
      close: vi.fn(),
    });
  },
}));

const headers = { Authorization: "Bearer token" };

const saveWhenSent = (bytes: string, isCutShort = false) => {
  download.mockImplementation(async (_url, file) => {
    cache.set(file.uri, bytes);
    return isCutShort ? Promise.reject(new Error("UnableToDownload")) : file;
  });
  const client = { ask: vi.fn(), authorization: async () => headers };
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
  ["a Wi-Fi sign-in page", "<html>", false],
  ["half of an archive", "PK\x03", true],
])("%s is neither shared nor kept", async (_, bytes, isCutShort) => {
  expect((await saveWhenSent(bytes, isCutShort)).kind).toBe("unreachable");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(cache.size).toBe(0);
});
