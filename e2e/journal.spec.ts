import { randomUUID } from "node:crypto";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";

const field = (phone: Phone, name: string) => phone.page.getByRole("textbox", { name, exact: true });
const rows = (phone: Phone) => phone.page.getByTestId("entry").filter({ visible: true });

const startEntry = async (phone: Phone, title: string, body: string) => {
  await phone.openTab("Journal");
  await phone.tap("Write an entry");
  await field(phone, "Title").fill(title);
  await field(phone, "Entry").fill(body);
};

test("acceptance check 8: an entry linked to a stop is created, retitled and deleted, and the list ends empty", async ({
  phone,
}) => {
  const { account } = await phone.beginTrip({ stamps: ["willis-tower"] });
  const onServer = async () => (await account.get("/journal")).items;
  await phone.openTab("Journal");
  await expect(phone.heading("Write your first entry.")).toBeVisible();

  await startEntry(phone, "Pie for breakfast", "Doughnut holes while we queued, and then cherry pie.");
  await phone.tap("Link a stop");
  await field(phone, "Search stops or towns").fill("mitchell’s");
  await phone.tap(/Lou Mitchell/);
  await phone.expectAccessible();
  await phone.tap("Save entry");
  await expect(rows(phone)).toHaveText([/Lou Mitchell.*Pie for breakfast/]);
  await expect.poll(onServer).toMatchObject([{ title: "Pie for breakfast", stopId: "lou-mitchells" }]);

  await rows(phone).click();
  await field(phone, "Title").fill("Pie twice");
  await phone.tap("Save entry");
  await expect(rows(phone)).toHaveText([/Lou Mitchell.*Pie twice/]);
  await expect.poll(onServer).toMatchObject([{ title: "Pie twice" }]);
  await phone.expectAccessible();

  await phone.openStop("lou-mitchells");
  await rows(phone).click();
  await phone.tap("Delete entry");
  await phone.tap("Delete");
  await expect(phone.button("Check in")).toBeVisible();
  await phone.tap("Back");
  await phone.openTab("Journal");
  await expect(phone.heading("Write your first entry.")).toBeVisible();
  await expect.poll(onServer).toEqual([]);
});

test("a draft outlives the app, and markup and right-to-left text written offline come back as typed", async ({
  phone,
  newPhone,
}) => {
  const title = `<script>alert("66")</script> 100%_ {{title}} 🚗`;
  const body = "  مرحبا بكم في الطريق ٦٦\nשלום, Café d’été 👨‍👩‍👧\n'; DROP TABLE entries; -- $t(title) <b>&amp;</b>\n";
  const { account } = await phone.beginTrip();
  await phone.goOffline();
  await startEntry(phone, title, body);
  await phone.tap("Back");
  await expect(phone.heading("Keep this as a draft?")).toBeVisible();
  await phone.tap("Keep writing");
  // The Journal under the editor lists the draft once it is on disk.
  await expect(phone.page.getByTestId("draft")).toContainText("&amp;");

  await phone.page.reload();
  await phone.openTab("Journal");
  await phone.page.getByTestId("draft").click();
  await expect(field(phone, "Entry")).toHaveValue(body);
  await phone.tap("Save entry");
  await expect(rows(phone)).toContainText("On this phone");
  await expect(phone.page.getByTestId("draft")).toHaveCount(0);
  await phone.goOnline();
  await expect(rows(phone)).not.toContainText("On this phone");

  const other = await newPhone();
  await other.signIn(account.email);
  await other.openTab("Journal");
  await expect(rows(other)).toContainText(title);
  await rows(other).click();
  await expect(field(other, "Title")).toHaveValue(title);
  await expect(field(other, "Entry")).toHaveValue(body);
});

test("entries are newest first, can be filtered by trip, and a new one joins the filtered trip", async ({
  phone,
  server,
}) => {
  const account = await server.account();
  const [earlier, current] = [
    await account.startTrip("WB", "Spring 2025"),
    await account.startTrip("EB", "With the kids"),
  ];
  const write = (tripId: string, title: string, createdAt: string) =>
    account.post("/journal", {
      id: randomUUID(),
      tripId,
      title,
      createdAt,
      stopId: "santa-monica-pier",
      body: "We sat on the end of the pier until the wheel lit up, and nobody wanted to be the first to say that it was over.",
    });
  await write(current.id, "Second", "2026-06-02T18:00:00Z");
  await write(earlier.id, "First", "2025-04-20T18:00:00Z");
  await phone.signIn(account.email);
  await phone.openTab("Journal");
  await expect(rows(phone)).toHaveText([/Second/, /First/]);
  await phone.expectAccessible();

  await phone.page.getByRole("radio", { name: "Spring 2025" }).click();
  await expect(rows(phone)).toHaveText([/First/]);
  await startEntry(phone, "Looking back", "");
  await phone.tap("Save entry");
  await expect(phone.text("Looking back")).toBeInViewport();
  await expect.poll(async () => (await account.get(`/journal?tripId=${earlier.id}`)).items).toHaveLength(2);
});
