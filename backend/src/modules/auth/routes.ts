import {
  confirmEmail,
  correctEmail,
  getAccount,
  logIn,
  logOut,
  logOutOthers,
  refreshAccess,
  requestCode,
  setPassword,
  signUp,
  verifyCode,
} from "@wayflag/contract/auth";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { mailCode } from "./codes";
import { checkProof, replaceEmail, replacePassword } from "./credentials";
import { readAccount, signInWithCode, signInWithPassword, signUpWithPassword } from "./service";
import { closeOtherSessions, closeSession, renewAccess } from "./sessions";

/** A refresh token can't be guessed, and others' sign-ins from a hotel's one IP must not stop it. */
const NO_SIGN_IN = { limitedAs: "GET" } as const;

export function authRoutes(api: Api, context: Context): void {
  api.serveOpen(signUp, (input, { origin }) => signUpWithPassword(context, input, origin));
  api.serveOpen(logIn, (input, { origin, ip }) =>
    signInWithPassword(context, { ...input, ip }, origin),
  );
  api.serveOpen(requestCode, async ({ email }, { identify }) =>
    mailCode(context, email, await identify().catch(() => null)),
  );
  api.serveOpen(verifyCode, async (input, { origin, identify }) =>
    signInWithCode(context, input, { origin, viewer: await identify() }),
  );
  api.serveOpen(
    refreshAccess,
    async ({ refreshToken }) => ({ accessToken: await renewAccess(context, refreshToken) }),
    NO_SIGN_IN,
  );
  api.serveOpen(logOut, ({ refreshToken }) => closeSession(context, refreshToken), NO_SIGN_IN);

  api.serve(getAccount, (_, caller) => readAccount(context, caller));
  api.serve(logOutOthers, (_, { viewer }) => closeOtherSessions(context, viewer));
  api.serve(confirmEmail, async (input, caller, { ip }) => {
    await checkProof(context, { ...input, ip }, caller.viewer);
    return readAccount(context, caller);
  });
  api.serve(correctEmail, async (input, caller, { ip }) => {
    await replaceEmail(context, { ...input, ip }, caller.viewer);
    return readAccount(context, caller);
  });
  api.serve(setPassword, async (input, caller, { ip }) => {
    await replacePassword(context, { ...input, ip }, caller.viewer);
    return readAccount(context, caller);
  });
}
