import { expect, test } from "vitest";
import { startTestServer } from "@passport/server/testing/testServer";
import { selectVisits } from "@/store/records/ledgerSlice";
import { launchPhone, stopNamed } from "@/testing/testPhone";

test("a stamp earned offline survives a restart and reaches a second phone", async () => {
  const server = await startTestServer();
  const apiUrl = await server.listen();
  const [phone, other] = [await launchPhone({ apiUrl }), await launchPhone({ apiUrl })];
  const traveler = await server.signIn();
  await phone.signIn(traveler);
  phone.setConnection({ online: false });
  await phone.startTrip();
  expect((await phone.stamp(stopNamed("willis-tower"))).kind).toBe("stamped");
  await phone.relaunch();
  phone.setConnection({ online: true });
  await phone.sync();
  await other.signIn(traveler);
  await other.sync();
  expect(other.select(selectVisits)).toMatchObject([{ stopId: "willis-tower" }]);
  await server.close();
});
