import { z } from "zod";
import { proof } from "./auth";
import { endpoint, noData, noInput } from "./endpoint";

export const requestExport = endpoint({
  method: "POST",
  path: "/me/export",
  summary: "Get the address of a ZIP of your data. It ends within the hour, or with this sign-in",
  input: noInput,
  data: z.object({ url: z.string() }),
});

export const deleteAccount = endpoint({
  method: "POST",
  path: "/me/deletion",
  summary: "Delete your account, with all of its records and files",
  input: proof,
  data: noData,
});
