import { z } from "zod";
import { API_BASE, PATH_FIELD, success, takesBody } from "@wayflag/contract/endpoint";
import { failure } from "@wayflag/contract/errors";
import { uploadMedia } from "@wayflag/contract/media";
import type { ServedEndpoint } from "./api";

const jsonSchema = (schema: z.core.$ZodType): object =>
  z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
const content = (schema: z.ZodType, type = "application/json"): object => ({
  [type]: { schema: jsonSchema(schema) },
});

function describeOperation(endpoint: ServedEndpoint): object {
  const { path, summary, input, data, open } = endpoint;
  const pathFields = [...path.matchAll(PATH_FIELD)].map(([, name]) => name);
  const fields = Object.entries<z.ZodType>(input.shape);
  const inBody = ([name]: [string, unknown]): boolean =>
    takesBody(endpoint) && !pathFields.includes(name);
  const body =
    path === uploadMedia.path
      ? content(z.object({ file: z.file() }), "multipart/form-data")
      : fields.some(inBody) && content(z.object(Object.fromEntries(fields.filter(inBody))));

  return {
    summary,
    security: open ? [] : [{ bearer: [] }],
    parameters: fields
      .filter((field) => !inBody(field))
      .map(([name, schema]) => ({
        name,
        in: pathFields.includes(name) ? "path" : "query",
        required: !schema.safeParse(undefined).success,
        schema: jsonSchema(schema),
      })),
    requestBody: body ? { required: true, content: body } : undefined,
    responses: {
      200: {
        description: "Success",
        content:
          data instanceof z.ZodFile ? content(data, "*/*") : content(success.extend({ data })),
      },
      default: { description: "Failure", content: content(failure) },
    },
  };
}

export function describeApi(endpoints: ServedEndpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[endpoint.path.replace(PATH_FIELD, "{$1}")] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(endpoint);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Wayflag", version: "1" },
    servers: [{ url: API_BASE }],
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  };
}
