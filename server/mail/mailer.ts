import { ApiError, Outage } from "../http/errors";
import type { Settings } from "../settings";
import { StartError } from "../startError";
import { type SignInLetter, signInMessage } from "./signInMessage";

export type Mailer = (letter: SignInLetter) => Promise<void>;

const SMTP_WAIT_MS = 10_000;

const NO_MAILBOX = [550, 551, 553];

const explainFailure = (error: { command?: string; responseCode?: number }): never => {
  if (error.command !== "RCPT TO" || !NO_MAILBOX.includes(error.responseCode ?? 0))
    throw new Outage("mail server", error);
  throw new ApiError(422, "undeliverable", "Mail could not be delivered to that address. Check its spelling.");
};

const smtpMailer =
  (url: string, from: string): Mailer =>
  async (letter) => {
    const { createTransport } = await import("nodemailer");
    const waits = { connectionTimeout: SMTP_WAIT_MS, greetingTimeout: SMTP_WAIT_MS, socketTimeout: SMTP_WAIT_MS };
    await createTransport({ url, ...waits })
      .sendMail({ from, to: letter.to, ...signInMessage(letter) })
      .catch(explainFailure);
  };

export const printingMailer: Mailer = ({ link, code }) => {
  process.stdout.write(`Sign-in link: ${link}\nSign-in code: ${code}\n`);
  return Promise.resolve();
};

export const createMailer = ({ smtpUrl, mailFrom, publicUrl, production }: Settings): Mailer => {
  if (production && smtpUrl && !publicUrl.startsWith("https://")) {
    throw new StartError("PUBLIC_URL must be an https address in production, since sign-in links lead there.");
  }
  if (smtpUrl) return smtpMailer(smtpUrl, mailFrom);
  if (production) throw new StartError("SMTP_URL must be set in production, or sign-in links would go to the log.");
  return printingMailer;
};
