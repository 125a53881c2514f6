import { Refusal } from "@wayflag/contract/errors";
import { FILE_BYTES_LIMIT, LIMITS } from "@wayflag/contract/limits";
import { getMediaSupport, uploadMedia } from "@wayflag/contract/media";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { receiveUpload } from "./uploads";
import { supportsVideo } from "./video/tools";

/** Room for the multipart boundaries and headers around a file. */
const FRAMING_BYTES = 16 * 1024;

/** How the multipart parser and Node's streams report a body that ends early or is malformed. */
const BROKEN_BODY = /multipart|premature close|aborted|malformed/i;

const tooLarge = (): Refusal =>
  new Refusal("too_large", `A file can be at most ${LIMITS.fileMegabytes} MB.`);

export function mediaRoutes(api: Api, context: Context): void {
  const videoSupport = supportsVideo(context);
  api.serve(getMediaSupport, async () => ({ video: await videoSupport }));

  api.serve(uploadMedia, async (_, { viewer }, request) => {
    if (Number(request.headers["content-length"]) > FILE_BYTES_LIMIT + FRAMING_BYTES)
      throw tooLarge();
    try {
      const part = await request.file();
      if (part?.fieldname !== "file")
        throw new Refusal("invalid_input", 'Send the file in the field "file".');
      const { file } = part;
      file.once("limit", () => file.destroy(tooLarge()));
      return { storageKey: await receiveUpload(context, viewer.memberId, file) };
    } catch (error) {
      if (!(error instanceof Error) || !BROKEN_BODY.test(error.message)) throw error;
      throw new Refusal("invalid_input", "The upload isn't a whole multipart form.");
    }
  });
}
