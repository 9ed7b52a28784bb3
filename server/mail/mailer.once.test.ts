import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { ownServer } from "../testing/suiteServer";

const withSmtp = async (password = "p@ss/word") => {
  const delivered = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: (auth, _, done) =>
      auth.password === "p@ss/word" ? done(null, { user: auth.username }) : done(new Error("Refused")),
    onRcptTo: ({ address }, _, done) =>
      done(
        address.startsWith("nobody")
          ? Object.assign(new Error(`No mailbox ${address}`), { responseCode: 550 })
          : undefined,
      ),
    onData: async (stream, { envelope }, done) => {
      delivered.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        ...(await PostalMime.parse(await buffer(stream))),
      });
      done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://passport:${encodeURIComponent(password)}@127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const env = { SMTP_URL, PUBLIC_URL: "https://passport.example.com", MAIL_FROM: "Passport <hello@example.com>" };
  return { delivered, server: await ownServer({ env }) };
};

test("the link, the app's link and the code arrive over SMTP, and sign the traveller in", async () => {
  const { server, delivered } = await withSmtp();
  const email = "o'hare+66@example.com";
  for (let count = 0; count < 2; count++) await server.post("/auth/link", { email });
  const [first, second] = delivered;
  expect(first).toMatchObject({ recipients: [email], from: { name: "Passport", address: "hello@example.com" } });
  const token = /^https:\/\/passport\.example\.com\/sign-in#token=(\S+)$/m.exec(first.text)![1];
  expect(first.text).toContain(`routestamp://sign-in#token=${token}\n`);
  expect((await server.post("/auth/link/confirm", { token })).status).toBe(200);
  expect(
    (await server.post("/auth/link/confirm", { email, code: /code is (\d{6})/.exec(second.text)![1] })).status,
  ).toBe(200);
});

test("an address cannot add a header or a recipient", async () => {
  const { server, delivered } = await withSmtp();
  for (const email of ["a@example.com\r\nBcc: b@example.com", "a@example.com, b@example.com", "A <a@example.com>"]) {
    expect((await server.post("/auth/link", { email })).status).toBe(400);
  }
  expect(delivered).toEqual([]);
});

test("a mailbox that does not exist is the traveller's to mend, and a refused login is an outage", async () => {
  const { server } = await withSmtp();
  expect((await server.post("/auth/link", { email: "nobody@example.com" })).body.error.code).toBe("undeliverable");
  const misconfigured = (await withSmtp("wrong")).server;
  expect((await misconfigured.post("/auth/link", { email: "a@example.com" })).status).toBe(503);
  expect(misconfigured.logs.join()).toContain('"code":"EAUTH"');
  expect([...server.logs, ...misconfigured.logs].join()).not.toContain("example.com");
});
