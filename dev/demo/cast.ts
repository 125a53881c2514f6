import { createHash } from "node:crypto";
import type { Caller, Context } from "@wayflag/backend/core/context";
import { findAccount } from "@wayflag/backend/modules/auth/repository";
import { signInWithPassword, signUpWithPassword } from "@wayflag/backend/modules/auth/service";
import { tokenCheck } from "@wayflag/backend/modules/auth/sessions";
import { updateMember } from "@wayflag/backend/modules/members/repository";
import { DEMO_MEMBERS, DEMO_PASSWORD } from "./members";

/** Gives the demo member with that number, signed in. */
export type Cast = (member: number) => Caller;

export async function gatherCast(context: Context): Promise<Cast> {
  const origin = context.settings.PUBLIC_URL;
  const callers: Caller[] = [];
  for (const { email, displayName, bio } of DEMO_MEMBERS) {
    const login = { email, password: DEMO_PASSWORD };
    const { accessToken, user } = (await findAccount(context.db, { email }))
      ? await signInWithPassword(context, { ...login, ip: "127.0.0.1" }, origin)
      : await signUpWithPassword(context, { ...login, displayName }, origin);
    await updateMember(context.db, user.id, { bio });
    callers.push({ origin, viewer: await tokenCheck(context)(accessToken) });
  }
  return (member) => {
    const caller = callers[member];
    if (!caller) throw new Error(`There is no demo member ${member}`);
    return caller;
  };
}

/** The same id for the same name, so that a seed that was interrupted can simply run again. */
export function demoId(...name: (string | number)[]): string {
  const hex = createHash("sha256").update(name.join("/")).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}
