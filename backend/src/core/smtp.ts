import type { Mailer } from "./mail";
import type { Settings } from "./settings";

/** Well inside the 15 s that the app waits, so that the member sees why it failed. */
const TIMEOUT_MS = 6000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from: MAIL_FROM, to: { name: "", address: to }, subject, text });
    },
  };
}
