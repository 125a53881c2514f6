import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp, { type ResizeOptions, type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { Refusal } from "@wayflag/contract/errors";
import { LIMITS } from "@wayflag/contract/limits";
import { fitWithin, type Rendition, type Size } from "@wayflag/contract/media";
import type { Picture } from "@/core/context";

// Only these decoders ever see an upload. SVG's, for one, can read other files.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: [
    "VipsForeignLoadJpeg",
    "VipsForeignLoadPng",
    "VipsForeignLoadWebp",
    "VipsForeignLoadHeif",
  ],
});
sharp.cache(false);

const PREVIEW_SIDE = 1080;
const THUMBNAIL_SIDE = 360;
const THUMBHASH_SIDE = 32;
const WEBP = { quality: 80, effort: 2 };

interface Pixels extends Size {
  open(): Sharp;
}

const within = (size: Size, side: number): ResizeOptions => ({
  ...fitWithin(size, side),
  fit: "fill",
});

async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { width, height, open: () => sharp(data, { raw: { width, height, channels } }) };
}

function damaged(): never {
  throw new Refusal("damaged_file", "This picture is damaged or cut short.");
}

/** Upright sRGB pixels on white. Every copy is made from these, so none inherits metadata. */
async function decode(path: string): Promise<Pixels> {
  const image = sharp(path, { failOn: "error", autoOrient: true, limitInputPixels: false });
  const { autoOrient: size } = await image.metadata().catch((error: Error) => {
    if (!error.message.includes("unsupported image format")) damaged();
    throw new Refusal(
      "unsupported_file",
      "This file isn't a JPEG, PNG, WebP or AVIF picture, or an MP4, MOV or WebM video.",
    );
  });
  if (size.width * size.height > LIMITS.photoMegapixels * 1e6) {
    throw new Refusal(
      "too_large",
      `A photo can have at most ${LIMITS.photoMegapixels} megapixels.`,
    );
  }
  return pixelsOf(
    image
      .resize(within(size, LIMITS.photoSide))
      .flatten({ background: "white" })
      .toColourspace("srgb"),
  ).catch(damaged);
}

export async function renderPhoto(path: string, folder: string): Promise<Picture> {
  const save = async (name: Rendition, image: Sharp): Promise<void> =>
    writeFile(join(folder, name), await image.toBuffer(), { flush: true });

  const full = await decode(path);
  const preview = await pixelsOf(full.open().resize(within(full, PREVIEW_SIDE)));
  const thumbnail = await pixelsOf(preview.open().resize(within(full, THUMBNAIL_SIDE)));
  const [tiny] = await Promise.all([
    thumbnail
      .open()
      .resize(within(full, THUMBHASH_SIDE))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true }),
    save("full.jpg", full.open().jpeg({ quality: LIMITS.photoQuality * 100 })),
    save("preview.webp", preview.open().webp(WEBP)),
    save("thumbnail.webp", thumbnail.open().webp(WEBP)),
  ]);
  const thumbhash = Buffer.from(
    rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data),
  ).toString("base64");
  return { width: full.width, height: full.height, thumbhash };
}
