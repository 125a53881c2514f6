import { sql, type SQL } from "drizzle-orm";
import type { Database } from "@/core/database";
import { timeCursor } from "@/core/paging";
import type { ItemRow } from "@/modules/media/repository";
import { memberVisibleTo } from "@/modules/members/visibility";

const BATCH_SIZE = 500;

/**
 * Every record of a query that selects `at`, `id` and `record`, newest first. It reads in batches
 * and holds no connection between them, since a download can take hours.
 */
async function* everyRecord<Row>(db: Database, query: SQL, size = BATCH_SIZE): AsyncIterable<Row> {
  let { beforeTime, beforeId } = timeCursor(undefined);
  for (;;) {
    const { rows } = await db.execute<{ time: string; id: string; record: Row }>(sql`
      select at::text as time, id, record from (${query}) records
      where (at, id) < (${beforeTime}::timestamptz, ${beforeId}::uuid)
      order by at desc, id desc limit ${size}`);
    yield* rows.map(({ record }) => record);
    const last = rows[size - 1];
    if (!last) return;
    [beforeTime, beforeId] = [last.time, last.id];
  }
}

const placeWithId = (id: SQL): SQL => sql`(
  select json_build_object(
    'name', name, 'region', region, 'countryCode', country_code, 'lat', lat, 'lng', lng
  ) from places where places.id = ${id}
)`;

/** The member's records, by the name of their file. */
export function findRecords(
  db: Database,
  memberId: string,
): Record<string, AsyncIterable<unknown>> {
  const records = (query: SQL, size?: number): AsyncIterable<unknown> =>
    everyRecord(db, query, size);
  return {
    posts: records(sql`
      select created_at as at, id, json_build_object(
        'id', id, 'caption', caption, 'place', ${placeWithId(sql`posts.place_id`)},
        'mediaIds', array(select id from media_items where holder_id = posts.id order by position),
        'visibility', visibility, 'status', status, 'likeCount', like_count,
        'commentCount', comment_count, 'createdAt', created_at, 'editedAt', edited_at
      ) as record from posts where author_id = ${memberId}`),

    // One at a time: each can hold a thousand blocks.
    travelogues: records(
      sql`
      select created_at as at, id, json_build_object(
        'id', id, 'title', title, 'visibility', visibility, 'status', status,
        'createdAt', created_at, 'updatedAt', updated_at,
        'blocks', array(
          select json_strip_nulls(json_build_object(
            'text', block.text, 'mediaId', block.media_id, 'place', ${placeWithId(sql`block.place_id`)}
          )) from travelogue_blocks block where travelogue_id = travelogues.id order by position
        )
      ) as record from travelogues where author_id = ${memberId}`,
      1,
    ),

    comments: records(sql`
      select created_at as at, id, json_build_object(
        'id', id, 'postId', post_id, 'text', text, 'createdAt', created_at
      ) as record from comments where author_id = ${memberId}`),

    likes: records(sql`
      select created_at as at, post_id as id, json_build_object(
        'postId', post_id, 'createdAt', created_at
      ) as record from likes where member_id = ${memberId}`),

    messages: records(sql`
      select sent_at as at, messages.id, json_build_object(
        'id', messages.id, 'conversationId', conversation_id, 'senderId', sender_id,
        'senderName', (select display_name from members where members.id = sender_id),
        'recipientId', recipient_id, 'text', text, 'postId', post_id, 'sentAt', sent_at
      ) as record from participants join messages using (conversation_id)
      where member_id = ${memberId} and ${memberVisibleTo(memberId, sql`sender_id`)}`),

    blocks: records(sql`
      select created_at as at, blocked_id as id, json_build_object(
        'memberId', blocked_id, 'createdAt', created_at
      ) as record from blocks where blocker_id = ${memberId}`),

    reports: records(sql`
      select created_at as at, id, json_build_object(
        'kind', kind, 'targetId', target_id, 'reason', reason, 'createdAt', created_at
      ) as record from reports where reporter_id = ${memberId}`),
  };
}

/** One GeoJSON feature for each published post that has a place. */
export function findFootprintFeatures(db: Database, memberId: string): AsyncIterable<unknown> {
  return everyRecord(
    db,
    sql`
    select posts.created_at as at, posts.id, json_build_object(
      'type', 'Feature',
      'geometry', json_build_object('type', 'Point', 'coordinates', array[lng, lat]),
      'properties', json_build_object(
        'name', name, 'countryCode', places.country_code, 'postId', posts.id, 'caption', caption,
        'visibility', visibility, 'createdAt', posts.created_at
      )
    ) as record from posts join places on places.id = place_id
    where author_id = ${memberId} and status = 'published'`,
  );
}

export interface OwnItem extends Pick<
  ItemRow,
  "id" | "type" | "storageKey" | "width" | "height" | "utcOffsetMinutes" | "lat" | "lng"
> {
  takenAtMs: number;
}

export function findOwnItems(db: Database, memberId: string): AsyncIterable<OwnItem> {
  return everyRecord(
    db,
    sql`
    select taken_at as at, id, json_build_object(
      'id', id, 'type', type, 'storageKey', storage_key, 'width', width, 'height', height,
      'takenAtMs', extract(epoch from taken_at) * 1000, 'utcOffsetMinutes', utc_offset_minutes,
      'lat', lat, 'lng', lng
    ) as record from media_items where owner_id = ${memberId}`,
  );
}
