import { z } from "zod";
import { deleteAccount, requestExport } from "@wayflag/contract/account";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { eraseAccount } from "./deletion";
import { EXPORT_PATH, exportUrl, openExport } from "./export";

export function accountRoutes(api: Api, context: Context): void {
  api.serve(requestExport, async (_, caller) => ({ url: exportUrl(context, caller) }));
  api.serveDocument(
    {
      path: EXPORT_PATH,
      summary: "Your files, your records as JSON and your footprints as GeoJSON",
      input: z.object({ pass: z.string().optional() }),
      open: true,
    },
    async ({ pass }) => ({
      body: await openExport(context, pass),
      headers: {
        "content-type": "application/zip",
        "content-disposition": 'attachment; filename="wayflag-export.zip"',
      },
    }),
  );
  api.serve(deleteAccount, (proof, { viewer }, { ip }) =>
    eraseAccount(context, { ...proof, ip }, viewer),
  );
}
