import { pino } from "pino";
import { email } from "@wayflag/contract/auth";
import { explainUnreachable, openDatabase } from "@/core/database";
import { readDatabaseSettings, SetupError } from "@/core/settings";
import { setModerator } from "@/modules/moderation/moderators";

/** The operator's command. It needs only DATABASE_URL. */
async function run([verb, typed]: string[]): Promise<string> {
  const address = email.safeParse(typed).data;
  if (!address || (verb !== "add" && verb !== "remove"))
    throw new SetupError("Usage: npm run moderator -- add|remove EMAIL");

  const db = openDatabase(readDatabaseSettings(process.env), pino());
  try {
    await db.$client.query("select 1").catch(explainUnreachable);
    await setModerator(db, address, verb === "add");
  } finally {
    await db.$client.end();
  }
  return `${address} is ${verb === "add" ? "now" : "no longer"} a moderator.`;
}

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
