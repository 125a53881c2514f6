import { readFile } from "node:fs/promises";
import { join } from "node:path";
import files from "@fastify/static";
import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import { API_BASE } from "@wayflag/contract/endpoint";
import { notFound } from "@wayflag/contract/errors";
import { SetupError } from "@/core/settings";

/** What a chat app shows for a pasted link. */
export interface LinkPreview {
  title: string;
  description: string;
  image?: string;
}

declare module "fastify" {
  interface FastifyReply {
    /** Sends the web app's one page. */
    sendApp(preview?: LinkPreview): FastifyReply;
  }
}

const PAGE_WITHOUT_APP = '<!doctype html><meta charset="utf-8"><title>Wayflag</title>';

/** The export puts a hash of a file's content into its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

function previewTags({ title, description, image }: LinkPreview): string {
  const properties = Object.entries({
    site_name: "Wayflag",
    type: "article",
    title,
    description,
    image,
  });
  return [
    `<title>${escapeHtml(title)}</title>`,
    '<meta name="robots" content="noindex, nofollow">',
    '<meta name="twitter:card" content="summary_large_image">',
    ...properties.flatMap(([name, value]) =>
      value ? `<meta property="og:${name}" content="${escapeHtml(value)}">` : [],
    ),
  ].join("\n");
}

function readPage(folder: string): Promise<string> {
  return readFile(join(folder, "index.html"), "utf8").catch(() => {
    throw new SetupError("The web app is missing. Run `npm run build` first.");
  });
}

/** Serves the exported app, and its page for any deep link. Without `folder`, only the API. */
export async function addWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  const page = folder ? await readPage(folder) : PAGE_WITHOUT_APP;
  app.decorateReply("sendApp", function (preview) {
    // A function, so that "$&" in a title isn't read as a pattern.
    const html = preview ? page.replace(/<title>.*<\/title>/, () => previewTags(preview)) : page;
    return this.type("text/html; charset=utf-8")
      .header("cache-control", "private, no-cache")
      .send(html);
  });

  if (folder) {
    await app.register(files, {
      root: folder,
      decorateReply: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          "cache-control",
          HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        );
      },
    });
  }

  app.setNotFoundHandler(({ method, url }, reply) => {
    // An extension starts with a letter. An unnamed place's address ends in decimals.
    const namesFile = /^[^?]*\.[a-z]\w*(\?|$)/i.test(url);
    if (!folder || !["GET", "HEAD"].includes(method) || url.startsWith(API_BASE) || namesFile)
      throw notFound("address");
    return reply.sendApp();
  });
}
