import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import type { Mail } from "@wayflag/backend/core/mail";

export interface Inbox {
  url: string;
  close(): Promise<void>;
}

/** A local SMTP server that takes every mail and passes none on. */
export async function startInbox(onMail: (mail: Mail) => void): Promise<Inbox> {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = "", text = "" }) => {
          for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
          done();
        }, done);
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
