import { z } from "zod";
import { create } from "zustand";
import { account, type Account } from "@wayflag/contract/auth";
import type { Keyring } from "@/lib/api/client";
import { keyValueStore } from "@/lib/device/key-value";
import { secretStore } from "@/lib/device/secrets";
import { showToast } from "@/lib/toast";

const signIn = z.object({
  account,
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }),
});
type SignIn = z.infer<typeof signIn>;

const tokenStore = secretStore("wayflag.tokens");
// The secure store takes only small values, so the account lies beside it.
const accountStore = keyValueStore("sign-in");

function readStored(): SignIn | null {
  const parse = (json: string | null): unknown => JSON.parse(json ?? "null");
  return (
    signIn.safeParse({
      account: parse(accountStore.getItem("account")),
      tokens: parse(tokenStore.read()),
    }).data ?? null
  );
}

/** Who is signed in on this device. Null for a guest. */
export const useSignIn = create<SignIn | null>(readStored);

tokenStore.watch?.(() => useSignIn.setState(readStored(), true));

export function saveSignIn(next: SignIn | null): void {
  accountStore.setItem("account", JSON.stringify(next?.account ?? null));
  tokenStore.write(JSON.stringify(next?.tokens ?? null));
  useSignIn.setState(next, true);
}

function signInOf(memberId: string): SignIn | null {
  const current = useSignIn.getState();
  return current?.account.id === memberId ? current : null;
}

/** Does nothing if that member has signed out meanwhile. */
export function updateAccount(changes: Pick<Account, "id"> & Partial<Account>): void {
  const current = signInOf(changes.id);
  if (current) saveSignIn({ ...current, account: { ...current.account, ...changes } });
}

export function keyringOf(memberId: string): Keyring {
  return {
    tokens: () => signInOf(memberId)?.tokens ?? null,
    renewed(accessToken) {
      const current = signInOf(memberId);
      if (current) saveSignIn({ ...current, tokens: { ...current.tokens, accessToken } });
    },
    ended() {
      if (!signInOf(memberId)) return;
      saveSignIn(null);
      showToast("You were signed out. Your drafts are kept for when you sign in again.");
    },
  };
}
