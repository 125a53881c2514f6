import { createHash, randomBytes, randomUUID } from "node:crypto";
import { JWTExpired } from "jose/errors";
import { SignJWT } from "jose/jwt/sign";
import { jwtVerify } from "jose/jwt/verify";
import { Refusal } from "@wayflag/contract/errors";
import type { Context, Viewer } from "@/core/context";
import type { Queries } from "@/core/database";
import type { Settings } from "@/core/settings";
import {
  deleteMemberSessions,
  deleteSession,
  findViewer,
  insertSession,
  touchSession,
} from "./repository";

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const hashToken = (token: string): string => createHash("sha256").update(token).digest("base64url");
export const sessionEnded = (): Refusal =>
  new Refusal("session_ended", "You were signed out. Sign in again.");

function issueAccessToken({ SECRET_KEY }: Settings, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setExpirationTime("15m")
    .sign(Buffer.from(SECRET_KEY));
}

export async function openSession(
  db: Queries,
  settings: Settings,
  memberId: string,
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  await insertSession(db, { id, memberId, refreshHash: hashToken(refreshToken) });
  return { refreshToken, accessToken: await issueAccessToken(settings, id) };
}

/** The refresh token stays the same, so a reply that gets lost signs no one out. */
export async function renewAccess(
  { db, settings }: Context,
  refreshToken: string,
): Promise<string> {
  const sessionId = await touchSession(db, hashToken(refreshToken));
  if (!sessionId) throw sessionEnded();
  return issueAccessToken(settings, sessionId);
}

export async function closeSession({ db, sockets }: Context, refreshToken: string): Promise<void> {
  sockets.closeSessions(await deleteSession(db, hashToken(refreshToken)));
}

export async function closeOtherSessions(
  { db, sockets }: Context,
  { memberId, sessionId }: Viewer,
): Promise<void> {
  sockets.closeSessions(await deleteMemberSessions(db, memberId, sessionId));
}

/** Looks the sign-in up on every call, so that ending it ends access at once. */
export async function authenticate(
  { db, settings }: Context,
  accessToken: string,
): Promise<Viewer> {
  const { payload } = await jwtVerify<{ sid: string }>(
    accessToken,
    Buffer.from(settings.SECRET_KEY),
    { algorithms: ["HS256"] },
  ).catch((error: unknown) => {
    throw error instanceof JWTExpired
      ? new Refusal("token_expired", "This access token has expired.")
      : sessionEnded();
  });
  const viewer = await findViewer(db, payload.sid);
  if (!viewer) throw sessionEnded();
  return viewer;
}
