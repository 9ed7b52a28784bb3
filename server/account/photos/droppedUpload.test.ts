import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createDiskStore } from "../../files/diskStore";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { noiseJpeg } from "./testing/pictures";
import { jpegHeaders, keysNaming, photographerOn } from "./testing/uploading";

const file = await noiseJpeg(1, 1_200, 900);
const SIXTY_PERCENT = Math.round(file.length * 0.6);
let server: TestServer;
afterEach(() => server.close());

/** A real connection that has sent the first bytes of a plain PUT. */
const uploadUnderWay = async (sent = file.subarray(0, SIXTY_PERCENT), length = file.length) => {
  server = await startTestServer({ onDisk: true });
  const [url, me] = [await server.listen(), await photographerOn(server)];
  const id = await me.create();
  const arriving = once(server.app.server, "request");
  const put = request(`${url}/photos/${id}/file`, {
    method: "PUT",
    headers: { ...jpegHeaders(file), "content-length": length, authorization: `Bearer ${me.token}` },
  });
  put.on("error", () => {});
  const answer = new Promise((resolve) => put.on("response", (reply) => resolve(json(reply))));
  put.write(sent);
  const [incoming] = await arriving;
  const allRead = () =>
    vi.waitUntil(() => incoming.socket.bytesRead > sent.length && incoming.readableLength === 0, 20_000);
  return { me, id, put, answer, allRead };
};

describe("an upload over a real connection", () => {
  test("keeps every byte that came before a drop, also across a restart of the server", async () => {
    const { me, id, put, allRead } = await uploadUnderWay();
    await allRead();
    put.destroy();
    await vi.waitFor(async () => expect(await me.stateOf(id)).toEqual(["uploading", SIXTY_PERCENT]), 20_000);
    await server.restart();
    expect((await me.uploadPart(id, file, SIXTY_PERCENT)).body.uploadState).toBe("done");
    expect((await me.download(id)).equals(file)).toBe(true);
    expect(server.logs.filter((line) => /fault|outage/.test(line))).toEqual([]);
  });

  test("that has gone silent gives up its bytes as soon as the phone asks where to go on", async () => {
    const { me, id, allRead } = await uploadUnderWay();
    await allRead();
    await vi.waitFor(async () => expect(await me.stateOf(id)).toEqual(["uploading", SIXTY_PERCENT]), 20_000);
  });

  test("does not hold up a shutdown, and keeps its bytes", async () => {
    const { me, id, allRead } = await uploadUnderWay();
    await allRead();
    await server.restart();
    expect(await me.stateOf(id)).toEqual(["uploading", SIXTY_PERCENT]);
  });

  test("leaves no bytes when its photo is deleted midway", async () => {
    const { me, id, put, answer, allRead } = await uploadUnderWay();
    await allRead();
    await me.delete(`/photos/${id}`);
    put.end(file.subarray(SIXTY_PERCENT));
    expect(await answer).toMatchObject({ error: { code: "deleted" } });
    expect(await keysNaming(createDiskStore(server.settings.dataDir), id)).toEqual([]);
  });

  test.each([
    ["too_large", file.subarray(0, 10), 2 ** 30],
    ["not_jpeg", Buffer.from("GIF89a"), 2 ** 20],
  ])("is refused as %s from its first bytes, without the rest", async (code, sent, length) => {
    const { put, answer } = await uploadUnderWay(sent, length);
    expect(await answer).toMatchObject({ error: { code } });
    put.destroy();
  });
});
