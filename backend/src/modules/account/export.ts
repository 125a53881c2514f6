import type { Readable } from "node:stream";
import { API_BASE } from "@wayflag/contract/endpoint";
import { sharedAllowance } from "@/core/allowance";
import type { Caller, Context } from "@/core/context";
import { signInRequired } from "@/http/api";
import { filePassHolder, issueFilePass } from "@/modules/auth/file-passes";
import { findAccount } from "@/modules/auth/repository";

export const EXPORT_PATH = "/me/export.zip";

const DOWNLOADS = { points: 20, seconds: 3600, unit: "exports an hour" };

/** The system downloads the ZIP, and sends no bearer token. */
export function exportUrl(context: Context, { viewer, origin }: Caller): string {
  return `${origin}${API_BASE}${EXPORT_PATH}?pass=${issueFilePass(context, viewer, EXPORT_PATH)}`;
}

export async function openExport(context: Context, pass: string | undefined): Promise<Readable> {
  const memberId = await filePassHolder(context, pass, EXPORT_PATH);
  const account = memberId && (await findAccount(context.db, { memberId }));
  if (!account) throw signInRequired();
  await sharedAllowance(context.db, DOWNLOADS).spend(memberId);
  // Exports are rare, so their code loads with the first one.
  const { streamArchive } = await import("./archive");
  return streamArchive(context, account);
}
