import { create as createAxios } from "axios";
import type { z } from "zod";
import { refreshAccess } from "@wayflag/contract/auth";
import { PATH_FIELD, success, takesBody, type Endpoint } from "@wayflag/contract/endpoint";
import { failure, Refusal } from "@wayflag/contract/errors";
import { uploadMedia } from "@wayflag/contract/media";
import type { FileTransfer, SendFile } from "@/lib/device/types";
import { isRefusal, NoAnswer } from "./failures";

const CALL_TIMEOUT_MS = 15_000;
/** A run of uploads shares one new token for this long. */
const NEWLY_RENEWED_MS = 60_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** One member's sign-in on this device. */
export interface Keyring {
  /** Null once the sign-in has ended. */
  tokens(): Tokens | null;
  renewed(accessToken: string): void;
  ended(): void;
}

interface Reply<Data> {
  data: Data;
  nextCursor: string | null;
}

type Headers = Record<string, string>;

const http = createAxios({ timeout: CALL_TIMEOUT_MS, responseType: "text", validateStatus: null });

/** Only a body in our envelope counts as an answer, whatever its status says. */
async function readReply<Data extends z.ZodType>(
  body: Promise<string>,
  schema: Data,
): Promise<Reply<z.output<Data>>> {
  const json: unknown = await body.then(JSON.parse).catch(() => null);
  const refused = failure.safeParse(json);
  if (refused.success) throw Refusal.from(refused.data);
  const { data: envelope } = success.safeParse(json);
  if (!envelope) throw new NoAnswer();
  return { data: schema.parse(envelope.data), nextCursor: envelope.meta.nextCursor ?? null };
}

/** Calls the API as one member, or with no keyring as a guest. Throws `Refusal` or `NoAnswer`. */
export class ApiClient {
  private renewal: Promise<void> | null = null;
  private renewedAt = 0;

  constructor(
    private readonly baseUrl: string,
    private readonly sendFile: SendFile,
    private readonly keyring?: Keyring,
  ) {}

  async call<Input extends z.ZodObject, Data extends z.ZodType>(
    endpoint: Endpoint<Input, Data>,
    input: z.input<Input>,
  ): Promise<z.output<Data>> {
    return (await this.callPage(endpoint, input)).data;
  }

  callPage<Input extends z.ZodObject, Data extends z.ZodType>(
    endpoint: Endpoint<Input, Data>,
    input: z.input<Input>,
  ): Promise<Reply<z.output<Data>>> {
    return this.withAccess((headers) =>
      readReply(this.send(endpoint, input, headers), endpoint.data),
    );
  }

  /** Gives the file's storage key. */
  async upload(transfer: Omit<FileTransfer, "url" | "headers">): Promise<string> {
    const url = this.baseUrl + uploadMedia.path;
    // A refusal that comes while the file is still going out can be lost with the connection.
    if (Math.abs(Date.now() - this.renewedAt) > NEWLY_RENEWED_MS) await this.renewAccess();
    const { data } = await this.withAccess((headers) =>
      readReply(this.sendFile({ ...transfer, url, headers }), uploadMedia.data),
    );
    return data.storageKey;
  }

  /** Calls that need a new access token together share one request for it. */
  renewAccess(): Promise<void> {
    return (this.renewal ??= this.requestRenewal().finally(() => (this.renewal = null)));
  }

  private async requestRenewal(): Promise<void> {
    const tokens = this.keyring?.tokens();
    if (!tokens) throw new Refusal("sign_in_required", "Sign in to do this.");
    try {
      const { data } = await readReply(
        this.send(refreshAccess, { refreshToken: tokens.refreshToken }, {}),
        refreshAccess.data,
      );
      this.keyring?.renewed(data.accessToken);
      this.renewedAt = Date.now();
    } catch (error) {
      // Only the server's own word signs anyone out.
      if (isRefusal(error, "session_ended")) this.keyring?.ended();
      throw error;
    }
  }

  private async withAccess<Result>(
    attempt: (headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    const currentToken = (): string | undefined => this.keyring?.tokens()?.accessToken;
    const attemptWith = (token?: string): Promise<Result> =>
      attempt(token ? { Authorization: `Bearer ${token}` } : {});
    const token = currentToken();
    try {
      return await attemptWith(token);
    } catch (error) {
      if (!token || !isRefusal(error, "token_expired", "session_ended")) throw error;
      if (currentToken() === token) await this.renewAccess();
      return attemptWith(currentToken());
    }
  }

  private async send(
    endpoint: Endpoint,
    input: Record<string, unknown>,
    headers: Headers,
  ): Promise<string> {
    const fields = { ...input };
    const path = endpoint.path.replace(PATH_FIELD, (_, name: string) => {
      delete fields[name];
      return encodeURIComponent(String(input[name]));
    });
    const payload = takesBody(endpoint) ? { data: fields } : { params: fields };
    return (
      await http.request<string>({
        method: endpoint.method,
        url: this.baseUrl + path,
        headers,
        ...payload,
      })
    ).data;
  }
}
