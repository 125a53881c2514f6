import { createHash, randomBytes, randomUUID } from "node:crypto";
import { createSigner, createVerifier, TokenError } from "fast-jwt";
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

function issueAccessToken({ SECRET_KEY }: Settings, sessionId: string): string {
  return createSigner({ key: SECRET_KEY, algorithm: "HS256", expiresIn: "15m" })({
    sid: sessionId,
  });
}

export async function openSession(
  db: Queries,
  settings: Settings,
  memberId: string,
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  await insertSession(db, { id, memberId, refreshHash: hashToken(refreshToken) });
  return { refreshToken, accessToken: issueAccessToken(settings, id) };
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

/** The check looks the sign-in up on every call, so that ending it ends access at once. */
export function tokenCheck({ db, settings }: Context): (accessToken: string) => Promise<Viewer> {
  const verify = createVerifier({
    key: settings.SECRET_KEY,
    algorithms: ["HS256"],
    // It spares checking a signature again, and only until the token expires.
    cache: 10_000,
  });

  function sessionIdIn(accessToken: string): string {
    try {
      return verify(accessToken).sid;
    } catch (error) {
      throw error instanceof TokenError && error.code === TokenError.codes.expired
        ? new Refusal("token_expired", "This access token has expired.")
        : sessionEnded();
    }
  }

  return async (accessToken) => {
    const viewer = await findViewer(db, { sessionId: sessionIdIn(accessToken) });
    if (!viewer) throw sessionEnded();
    return viewer;
  };
}
