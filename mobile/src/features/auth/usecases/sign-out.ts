import { logOut } from "@wayflag/contract/auth";
import { guestApi } from "@/lib/api/connect";
import { connection } from "@/lib/connection";
import { secretStore } from "@/lib/device/secrets";
import { saveSignIn, useSignIn } from "@/lib/sign-in";

/** Refresh tokens, separated by spaces, of sign-outs that the server hasn't heard of yet. */
const unreported = secretStore("wayflag.sign-outs");
const readUnreported = (): string[] => unreported.read()?.match(/\S+/g) ?? [];

function reportSignOuts(): void {
  if (!connection.isOnline()) return;
  for (const refreshToken of readUnreported()) {
    guestApi.call(logOut, { refreshToken }).then(
      () =>
        unreported.write(
          readUnreported()
            .filter((token) => token !== refreshToken)
            .join(" "),
        ),
      () => connection.check(),
    );
  }
}

/** Works offline too: the server is told when the connection returns. */
export function signOut(): void {
  const current = useSignIn.getState();
  if (!current) return;
  unreported.write([...readUnreported(), current.tokens.refreshToken].join(" "));
  saveSignIn(null);
  reportSignOuts();
}

export function keepReportingSignOuts(): void {
  reportSignOuts();
  connection.subscribe(reportSignOuts);
}
