import { sql } from "drizzle-orm";
import type { Server } from "@wayflag/backend/server";
import { gatherCast } from "./cast";
import { paintedPosts } from "./painted-posts";
import { seedPeople } from "./people";
import { postsFromFolder } from "./photo-folder";
import { seedPosts } from "./posts";
import { seedTravelogues } from "./travelogues";
import { seedVideos } from "./videos";

/** Fills the database through the real services, once. */
export async function seedDemoContent(
  { context }: Server,
  photosDir: string | undefined,
): Promise<void> {
  const { db } = context;
  const { rows } = await db.execute(sql`select from pg_tables where tablename = 'demo_seeded'`);
  if (rows.length > 0) return;

  console.log("Making the demo content…");
  const cast = await gatherCast(context);
  const demos = photosDir ? await postsFromFolder(photosDir) : paintedPosts();
  await seedPosts(context, cast, demos);
  await seedVideos(context, cast, demos);
  await seedTravelogues(context, cast);
  await seedPeople(context, cast);
  await db.execute(sql`create table demo_seeded ()`);
}
