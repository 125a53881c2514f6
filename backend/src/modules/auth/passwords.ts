import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "@wayflag/contract/errors";
import { sharedAllowance } from "@/core/allowance";
import type { Context } from "@/core/context";
import { findAccount, type AccountRow } from "./repository";

export interface PasswordTry {
  email: string;
  password: string;
  ip: string;
}

export function wrongPassword(message = "Wrong email or password."): Refusal {
  return new Refusal("wrong_password", message, { password: message });
}

/** Gives the account that the password opens, or refuses. */
export async function checkPassword(
  { db, settings }: Context,
  { email, password, ip }: PasswordTry,
  refusal?: string,
): Promise<AccountRow> {
  // Address and IP count together, so that a stranger can't lock a member out.
  const tries = sharedAllowance(db, {
    points: settings.PASSWORD_TRIES_PER_QUARTER_HOUR,
    seconds: 900,
    unit: "wrong passwords in 15 minutes",
  });
  const guesser = `${email} ${ip}`;
  await tries.spend(guesser);

  const account = await findAccount(db, { email });
  const passwordHash = account?.credentials.passwordHash;
  // Hashing anyway makes an unknown address take as long as a known one.
  if (!passwordHash) await hash(password);
  if (!passwordHash || !(await verify(passwordHash, password))) throw wrongPassword(refusal);
  await tries.refund(guesser);
  return account;
}
