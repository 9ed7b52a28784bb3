import { Outage } from "../http/errors";
import type { Settings } from "../settings";
import { StartError } from "../startError";
import { type SignInLetter, signInMessage } from "./signInMessage";

export type Mailer = (letter: SignInLetter) => Promise<void>;

const SMTP_WAIT_MS = 10_000;

const smtpMailer =
  (url: string, from: string): Mailer =>
  async (letter) => {
    const { createTransport } = await import("nodemailer");
    const waits = { connectionTimeout: SMTP_WAIT_MS, greetingTimeout: SMTP_WAIT_MS, socketTimeout: SMTP_WAIT_MS };
    await createTransport({ url, ...waits })
      .sendMail({ from, to: letter.to, ...signInMessage(letter) })
      .catch((error: unknown) => Promise.reject(new Outage("mail server", error)));
  };

export const printingMailer: Mailer = ({ link, code }) => {
  process.stdout.write(`Sign-in link: ${link}\nSign-in code: ${code}\n`);
  return Promise.resolve();
};

export const createMailer = ({ smtpUrl, mailFrom, production }: Settings): Mailer => {
  if (smtpUrl) return smtpMailer(smtpUrl, mailFrom);
  if (production) throw new StartError("SMTP_URL must be set in production, or sign-in links would go to the log.");
  return printingMailer;
};
