import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { memberVisibleTo, type ViewerId } from "@/modules/members/visibility";
import { travelogues } from "./models";

const isPublished = sql`${travelogues.status} = 'published'`;

/** Who may see a travelogue by its id. Every such read uses this. */
export function travelogueVisibleTo(viewerId: ViewerId): SQL {
  return sql`(
    (${travelogues.visibility} = 'public' and ${isPublished} or ${travelogues.authorId} = ${viewerId}::uuid)
    and ${memberVisibleTo(viewerId, travelogues.authorId)}
  )`;
}

export function travelogueOpenedBy(token: SQLWrapper | string): SQL {
  return sql`(${travelogues.linkToken} = ${token} and ${isPublished} and ${memberVisibleTo(null, travelogues.authorId)})`;
}

export const travelogueIsShared: SQL<boolean> = sql`(${isPublished} and (${travelogues.visibility} = 'public' or ${travelogues.linkToken} is not null))`;
