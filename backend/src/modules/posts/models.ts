import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { PostStatus, Visibility } from "@wayflag/contract/posts";
import { instant, prefixText } from "@/core/columns";
import { memberReference } from "@/modules/members/models";
import { places } from "@/modules/places/models";

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    authorId: memberReference(),
    caption: text().notNull(),
    placeId: prefixText().references(() => places.id),
    /** The place's, copied by a trigger so that a country's posts have an index. */
    countryCode: text(),
    visibility: text().$type<Visibility>().notNull(),
    status: text().$type<PostStatus>().notNull(),
    /** Why a video couldn't be made: the post's own, or one that its last edit added. */
    failureReason: text(),
    /** An edit's list of items, while it waits for a video. `holderId` holds the new ones. */
    nextMedia: jsonb().$type<{ holderId: string; itemIds: string[] }>(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    version: integer().notNull().default(1),
    /** The server's time of publication. */
    createdAt: instant().notNull().defaultNow(),
    editedAt: instant(),
  },
  (table) => [
    index("posts_feed")
      .on(table.createdAt, table.id)
      .where(sql`${table.visibility} = 'public' and ${table.status} = 'published'`),
    index("posts_by_author").on(table.authorId, table.createdAt, table.id),
    index("posts_by_place").on(table.placeId, table.createdAt, table.id),
    index("posts_by_country").on(table.countryCode, table.createdAt, table.id),
    index("posts_by_flag")
      .on(table.authorId, table.placeId, table.createdAt, table.id, table.visibility, table.status)
      .where(sql`${table.status} = 'published'`),
    index("posts_unfinished")
      .on(table.authorId, table.placeId)
      .where(sql`${table.status} <> 'published'`),
  ],
);

export const likes = pgTable(
  "likes",
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    memberId: memberReference(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.memberId] }),
    index("likes_by_member").on(table.memberId),
  ],
);

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    authorId: memberReference(),
    text: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index("comments_by_post").on(table.postId, table.createdAt, table.id),
    index("comments_by_author").on(table.authorId),
  ],
);
