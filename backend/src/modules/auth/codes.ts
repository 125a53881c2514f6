import { randomInt } from "node:crypto";
import { Refusal } from "@wayflag/contract/errors";
import { sharedAllowance } from "@/core/allowance";
import type { Context, Viewer } from "@/core/context";
import type { Queries } from "@/core/database";
import { sameSignature, sign } from "@/core/signing";
import { deleteCode, findAccount, saveCode, spendCodeTry } from "./repository";

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_SENT = { points: 5, seconds: 3600, unit: "codes an hour" };
const WRONG_TRIES = { points: 20, seconds: 86_400, unit: "wrong codes a day" };

/** Anyone can use up an address's allowances, so its signed-in devices have a set of their own. */
async function allowanceKey(db: Queries, email: string, viewer: Viewer | null): Promise<string> {
  const own = viewer && (await findAccount(db, { memberId: viewer.memberId }));
  return own?.credentials.email === email ? `${email} signed in` : email;
}

export async function mailCode(
  { db, settings, mailer, log }: Context,
  email: string,
  viewer: Viewer | null,
): Promise<void> {
  const key = await allowanceKey(db, email, viewer);
  const sent = sharedAllowance(db, CODES_SENT);
  await sent.spend(key);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  await saveCode(db, {
    email,
    codeHash: sign(settings, "sign-in code", email, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: new Date(Date.now() + CODE_MINUTES * 60_000),
  });
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Wayflag code`,
      text: `Your Wayflag code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this email.\n`,
    });
  } catch (err) {
    log.error({ err }, "mail could not be sent");
    await sent.refund(key);
    throw new Refusal("mail_unavailable", "We can't send email right now. Try again soon.");
  }
}

/** Uses the code up, or refuses. */
export async function redeemCode(
  { db, settings }: Context,
  email: string,
  code: string,
  viewer: Viewer | null,
): Promise<void> {
  const key = await allowanceKey(db, email, viewer);
  // Paid for in advance, so that guesses sent together can't pass the cap.
  const wrongTries = sharedAllowance(db, WRONG_TRIES);
  await wrongTries.spend(key);
  const expected = await spendCodeTry(db, email);
  const isRight =
    expected !== undefined && sameSignature(sign(settings, "sign-in code", email, code), expected);
  if (!isRight || !(await deleteCode(db, email, expected))) {
    const message = expected
      ? "Wrong code. Check the newest email."
      : "Wrong code, or it has expired. Ask for a new one.";
    throw new Refusal("wrong_code", message, { code: message });
  }
  await wrongTries.refund(key);
}
