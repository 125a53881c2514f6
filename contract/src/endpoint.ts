import { z } from "zod";

export const API_BASE = "/v1";

/**
 * One HTTP call. `input` is flat: fields that `path` names travel in the path, and the rest in the
 * query (GET, DELETE) or the JSON body.
 */
export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Data extends z.ZodType = z.ZodType,
> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  input: Input;
  data: Data;
}

export function endpoint<Input extends z.ZodObject, Data extends z.ZodType>(
  definition: Endpoint<Input, Data>,
): Endpoint<Input, Data> {
  return definition;
}

export function takesBody({ method }: Pick<Endpoint, "method">): boolean {
  return method !== "GET" && method !== "DELETE";
}

export const PATH_FIELD = /:(\w+)/g;

export const noInput = z.object({});
export const noData = z.null();
export const recordId = z.uuid().toLowerCase();
export const cursor = z.string().max(300).optional();
export const byId = z.object({ id: recordId });

/** Makes an edit safe to repeat (`editId`) and refuses it on a stale copy (`baseVersion`). */
export const revision = z.object({
  editId: recordId.optional(),
  baseVersion: z.int32().optional(),
});
export type Revision = z.infer<typeof revision>;

export const success = z.object({
  data: z.unknown(),
  meta: z.object({ nextCursor: z.string().nullish() }),
});
