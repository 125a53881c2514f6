import { z } from "zod";
import { endpoint, noData, noInput } from "./endpoint";
import { LIMITS } from "./limits";
import { displayName, profile } from "./members";

/** An East Asian keyboard types a full-width @, and a pasted address can hold invisible marks. */
export const email = z
  .string()
  .overwrite((typed) => typed.normalize("NFKC").replace(/\p{Cf}/gu, ""))
  .trim()
  .toLowerCase()
  .max(254, { error: "This email address is too long.", abort: true })
  .regex(z.regexes.html5Email, "Enter an email address like name@example.com.")
  .regex(/@.+\./, "Enter an email address like name@example.com.");

/** Keyboards differ in how they compose accents, so passwords are compared in one form. */
export const password = z
  .string()
  .min(1, "Enter your password.")
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters.`)
  .normalize("NFKC");

export const newPassword = password.min(
  LIMITS.passwordMin,
  `Use at least ${LIMITS.passwordMin} characters.`,
);

/** Number pads type their own script's digits. Its zero ends in hex 6 if Indic, and else in 0. */
function westernDigit(digit: string): string {
  const point = digit.charCodeAt(0);
  return String((point >= 0x966 && point <= 0xdef ? point - 6 : point) % 16);
}

export const signInCode = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize("NFKC")
      .replace(/\p{Nd}/gu, westernDigit)
      .replace(/\D/g, ""),
  )
  .length(6, "Enter the six digits from the email.");

export const account = profile.extend({
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** True for an account made by code, until its member chooses a name. */
  needsName: z.boolean(),
  isModerator: z.boolean(),
});
export type Account = z.infer<typeof account>;

const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: account,
  /** True when this code first proved the address, which ended its password and sign-ins. */
  earlierAccessEnded: z.boolean(),
});
export type SignedIn = z.infer<typeof signedIn>;

const withRefreshToken = z.object({ refreshToken: z.string().max(200) });

export const signUp = endpoint({
  method: "POST",
  path: "/auth/signup",
  summary: "Make an account with a password",
  input: z.object({ displayName, email, password: newPassword }),
  data: signedIn,
});

export const logIn = endpoint({
  method: "POST",
  path: "/auth/login",
  summary: "Sign in with a password",
  input: z.object({ email, password }),
  data: signedIn,
});

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/code/request",
  summary: "Mail a one-time code",
  input: z.object({ email }),
  data: noData,
});

export const verifyCode = endpoint({
  method: "POST",
  path: "/auth/code/verify",
  summary: "Sign in with a one-time code, making the account if there is none",
  input: z.object({ email, code: signInCode }),
  data: signedIn,
});

export const refreshAccess = endpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Get a new access token",
  input: withRefreshToken,
  data: z.object({ accessToken: z.string() }),
});

export const logOut = endpoint({
  method: "POST",
  path: "/auth/logout",
  summary: "End this device's sign-in",
  input: withRefreshToken,
  data: noData,
});

export const getAccount = endpoint({
  method: "GET",
  path: "/me",
  summary: "Your own account",
  input: noInput,
  data: account,
});

/** One of the two shows that it is the member, and not just someone who holds their device. */
export const proof = z.object({ password, code: signInCode }).partial();
export type Proof = z.infer<typeof proof>;

export const confirmEmail = endpoint({
  method: "POST",
  path: "/me/email/confirmation",
  summary: "Confirm your address with a code that was mailed to it",
  input: z.object({ code: signInCode }),
  data: account,
});

export const correctEmail = endpoint({
  method: "PUT",
  path: "/me/email",
  summary: "Correct an address that isn't confirmed yet",
  input: z.object({ email, password }),
  data: account,
});

export const setPassword = endpoint({
  method: "PUT",
  path: "/me/password",
  summary: "Set or change your password, which signs out your other devices",
  input: proof.extend({ newPassword }),
  data: account,
});

export const logOutOthers = endpoint({
  method: "DELETE",
  path: "/me/other-sessions",
  summary: "Sign out your other devices",
  input: noInput,
  data: noData,
});
