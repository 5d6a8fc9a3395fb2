import { createTransport } from 'nodemailer';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

/** Plain text only, so nothing that a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same on each retry, so that a mail client shows one copy. */
  messageId?: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): SendMail {
  if (!SMTP_URL) {
    // Printed whatever the log level: without a mail server this is the only way to sign in.
    return async ({ to, subject, text }) =>
      console.log(JSON.stringify({ level: 'info', msg: 'Mail (no SMTP_URL)', to, subject, text }));
  }
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ from: MAIL_FROM, ...mail }).catch((cause: unknown) => {
      throw new Refusal('unavailable', "We can't send e-mail right now. Try again in a minute.", {
        cause,
      });
    });
  };
}
