import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { stamp, startTrip, stopAt } from "../../testing/travel";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test("a stamp reaches /changes with its badge", async () => {
  await server.post("/auth/link", { email: "a@example.com" });
  const { body } = await server.post("/auth/link/confirm", { email: "a@example.com", code: server.letters[0]!.code });
  expect(body.user.email).toBe("a@example.com");
  const traveler = await server.signIn();
  const tripId = await startTrip(traveler);
  expect((await stamp(traveler, tripId, stopAt(0))).status).toBe(201);
  const skip = { key: tripId, method: "PUT", path: `/trips/${tripId}/stops/${stopAt(1)}`, body: { state: "skipped" } };
  expect((await traveler.post("/batch", { requests: [skip] })).body.items[0].status).toBe(200);
  await server.restart();
  const { items } = (await traveler.get("/changes")).body;
  expect(items.map(({ kind }) => kind)).toEqual(["profile", "trip", "visit", "stopState", "badge"]);
});
