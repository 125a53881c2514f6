import { API_BASE } from "@wayflag/contract/endpoint";
import type { Byline, Profile } from "@wayflag/contract/members";
import type { BylineRow, MemberRow } from "./repository";

export function bylineView({ id, displayName, avatarKey }: BylineRow, origin: string): Byline {
  return {
    id,
    displayName: displayName ?? "Traveller",
    avatarUrl: avatarKey && `${origin}${API_BASE}/users/${id}/avatar/${avatarKey}`,
  };
}

export function profileView(row: MemberRow, origin: string): Profile {
  return { ...bylineView(row, origin), bio: row.bio, createdAt: row.createdAt.toISOString() };
}
