import { transcode } from "node:buffer";
import { basename, dirname } from "node:path";
import { constants } from "node:zlib";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import { z } from "zod";
import { API_BASE, takesBody, type Endpoint } from "@wayflag/contract/endpoint";
import { Refusal } from "@wayflag/contract/errors";
import type { Caller, Context, Viewer } from "@/core/context";
import { Page } from "@/core/paging";
import { createRequestLimits, type RequestLimits } from "./rate-limits";
import type { LinkPreview } from "./web-app";

const COMPRESSION: RouteShorthandOptions["compress"] = {
  // A page of posts is smaller than this, and is served often enough for the work to count.
  threshold: 64_000,
  encodings: ["br", "gzip"],
  brotliOptions: {
    chunkSize: 65_536,
    // Brotli's usual window takes megabytes for each answer, and they make V8 collect garbage.
    params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 },
  },
  zlibOptions: { chunkSize: 65_536, level: 3 },
};

type Answer<Data extends z.ZodType> = Promise<
  (z.input<Data> extends null ? void : z.input<Data>) | Page<z.input<Data>>
>;

/** Someone who need not be signed in. */
interface Visitor {
  origin: string;
  ip: string;
  identify: () => Promise<Viewer | null>;
}

export interface ServedEndpoint extends Endpoint {
  open: boolean;
}

export function signInRequired(): Refusal {
  return new Refusal("sign_in_required", "Sign in to do this.");
}

export function bearerTokenIn(authorization = ""): string | undefined {
  return /^Bearer (.+)$/i.exec(authorization)?.[1];
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  given: unknown,
): z.output<Schema> {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 20);
  const fields = Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join("."), message]),
  );
  throw new Refusal("invalid_input", issues[0]?.message ?? "This isn't valid.", fields);
}

function inputOf<Input extends z.ZodObject>(
  endpoint: Endpoint<Input>,
  request: FastifyRequest,
): z.output<Input> {
  const sent = takesBody(endpoint) ? request.body : request.query;
  return parseInput(
    endpoint.input,
    Object.assign({}, typeof sent === "object" ? sent : null, request.params),
  );
}

/** Parsing drops every field that the contract doesn't name, so none can leak. */
export function envelopeFor(endpoint: Endpoint): (answer: unknown) => object {
  const data = z.compile(endpoint.data);
  return (answer) =>
    answer instanceof Page
      ? { data: data.parse(answer.data), meta: { nextCursor: answer.nextCursor } }
      : { data: data.parse(answer ?? null), meta: {} };
}

/** Encoded here, once. V8 takes twice as long as `transcode` to make UTF-8 of a page with an emoji. */
function asJson(reply: FastifyReply, body: object): Buffer {
  reply.type("application/json; charset=utf-8");
  return transcode(Buffer.from(JSON.stringify(body), "utf16le"), "utf16le", "utf8");
}

/** Binds the contract's endpoints to Fastify: bearer check, rate limit, input and envelope. */
export class Api {
  readonly served: ServedEndpoint[] = [];
  private readonly limit: RequestLimits;

  constructor(
    private readonly app: FastifyInstance,
    private readonly context: Context,
    private readonly authenticate: (accessToken: string) => Promise<Viewer>,
  ) {
    this.limit = createRequestLimits(context);
  }

  /** For signed-in members. */
  serve<Input extends z.ZodObject, Data extends z.ZodType>(
    endpoint: Endpoint<Input, Data>,
    handle: (input: z.output<Input>, caller: Caller, request: FastifyRequest) => Answer<Data>,
  ): void {
    const envelope = envelopeFor(endpoint);
    this.add({ ...endpoint, open: false }, async (request, reply) => {
      const viewer = await this.requireViewer(request);
      await this.limit(request, viewer);
      const caller = { viewer, origin: this.originOf(request) };
      return asJson(reply, envelope(await handle(inputOf(endpoint, request), caller, request)));
    });
  }

  /** For guests too. The rate limit is that of the method `limitedAs`. */
  serveOpen<Input extends z.ZodObject, Data extends z.ZodType>(
    endpoint: Endpoint<Input, Data>,
    handle: (input: z.output<Input>, visitor: Visitor) => Answer<Data>,
    { limitedAs = endpoint.method }: { limitedAs?: Endpoint["method"] } = {},
  ): void {
    const envelope = envelopeFor(endpoint);
    this.add({ ...endpoint, open: true }, async (request, reply) => {
      await this.limit({ method: limitedAs, ip: request.ip }, null);
      const visitor: Visitor = {
        origin: this.originOf(request),
        ip: request.ip,
        identify: () => this.identify(request),
      };
      return asJson(reply, envelope(await handle(inputOf(endpoint, request), visitor)));
    });
  }

  /** `<img>` and `<video>` send no token, so `locate` judges access from the URL and gives a path. */
  serveFile<Input extends z.ZodObject>(
    file: Pick<Endpoint<Input>, "path" | "summary" | "input">,
    locate: (input: z.output<Input>) => Promise<string>,
  ): void {
    const endpoint: Endpoint<Input> = { ...file, method: "GET", data: z.file() };
    this.add({ ...endpoint, open: true }, async (request, reply) => {
      await this.limit(request, null);
      const path = await locate(inputOf(endpoint, request));
      return reply
        .header("cache-control", "private, no-cache")
        .sendFile(basename(path), dirname(path), { cacheControl: false, lastModified: false });
    });
  }

  /** For a JSON document or a stream that goes out as it is, with no envelope. */
  serveDocument<Input extends z.ZodObject>(
    document: Pick<Endpoint<Input>, "path" | "summary" | "input"> & { open: boolean },
    make: (input: z.output<Input>) => Promise<{ body: object; headers?: Record<string, string> }>,
  ): void {
    const endpoint: Endpoint<Input> = { ...document, method: "GET", data: z.file() };
    this.add({ ...endpoint, open: document.open }, async (request, reply) => {
      await this.limit(request, document.open ? null : await this.requireViewer(request));
      const { body, headers = {} } = await make(inputOf(endpoint, request));
      return reply.headers(headers).send(body);
    });
  }

  /** A page of the web app whose link has a preview. Without one, the page comes with a 404. */
  servePage<Input extends z.ZodObject>(
    path: string,
    input: Input,
    describe: (input: z.output<Input>) => Promise<LinkPreview | undefined>,
  ): void {
    this.app.get(path, async (request, reply) => {
      await this.limit(request, null);
      const { data } = input.safeParse(request.params);
      const preview = data && (await describe(data));
      return reply.status(preview ? 200 : 404).sendApp(preview);
    });
  }

  private add(
    endpoint: ServedEndpoint,
    handler: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
  ): void {
    this.served.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: API_BASE + endpoint.path,
      compress: COMPRESSION,
      handler: (request, reply) => handler(request, reply.header("cache-control", "no-store")),
    });
  }

  private async identify({ headers }: FastifyRequest): Promise<Viewer | null> {
    const accessToken = bearerTokenIn(headers.authorization);
    return accessToken ? this.authenticate(accessToken) : null;
  }

  private async requireViewer(request: FastifyRequest): Promise<Viewer> {
    const viewer = await this.identify(request);
    if (!viewer) throw signInRequired();
    return viewer;
  }

  /** Behind a TLS proxy the request itself is plain HTTP, so the public address gives the scheme. */
  private originOf({ protocol, host }: FastifyRequest): string {
    const { PUBLIC_URL } = this.context.settings;
    return PUBLIC_URL.endsWith(`//${host}`) ? PUBLIC_URL : `${protocol}://${host}`;
  }
}
