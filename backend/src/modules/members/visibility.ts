import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** A member's id, or SQL that gives one. It is null for a guest. */
export type ViewerId = SQLWrapper | string | null;

export function blockedEitherWay(viewerId: ViewerId): SQL {
  return sql`
    select blocked_id from blocks where blocker_id = ${viewerId}::uuid
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}::uuid`;
}

export function isSuspended(memberId: SQLWrapper): SQL {
  return sql`exists (
    select from members suspended
    where suspended.id = ${memberId} and suspended.suspended_at is not null
  )`;
}

/** False when either has blocked the other, or the member is suspended. Every read uses this. */
export function memberVisibleTo(viewerId: ViewerId, memberId: SQLWrapper): SQL {
  return sql`(${memberId} not in (${blockedEitherWay(viewerId)}) and not ${isSuspended(memberId)})`;
}
