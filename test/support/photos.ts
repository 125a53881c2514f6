import sharp from "sharp";

export const KYOTO = { lat: 35.01163, lng: 135.76802 };
export const LISBON = { lat: 38.72231, lng: -9.13934 };

const COLOURS = {
  red: [220, 40, 40],
  green: [40, 180, 60],
  blue: [40, 60, 220],
  yellow: [230, 210, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The quarters of an upright test photo, in reading order. */
export const UPRIGHT = ["red", "green", "blue", "yellow"];

/** The quarters as a camera stores them under each EXIF orientation. */
const STORED_QUARTERS = {
  1: "0123",
  2: "1032",
  3: "3210",
  4: "2301",
  5: "0213",
  6: "1302",
  7: "3120",
  8: "2031",
};

function gpsTags({ lat, lng }) {
  const rational = (degrees) => `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;
  return {
    GPSLatitudeRef: lat < 0 ? "S" : "N",
    GPSLatitude: rational(lat),
    GPSLongitudeRef: lng < 0 ? "W" : "E",
    GPSLongitude: rational(lng),
  };
}

/** Four coloured quarters, for a test to finish in any format. */
export function quarters({ width = 800, height = 600, orientation = 1 } = {}) {
  const pixels = [...STORED_QUARTERS[orientation]].flatMap((quarter) => COLOURS[UPRIGHT[quarter]]);
  return sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    { fit: "fill", kernel: "nearest" },
  );
}

/** A JPEG as a phone would write it. `taken` is like "2026:04:03 10:00:00", `offset` like "+09:00". */
export function makePhoto({ at, taken, offset, ...shape } = {}) {
  return quarters(shape)
    .withMetadata({ orientation: shape.orientation ?? 1 })
    .withExif({
      IFD0: { Make: "Testmaker", Model: "Testphone 9" },
      IFD2: {
        ...(taken && { DateTimeOriginal: taken }),
        ...(offset && { OffsetTimeOriginal: offset }),
      },
      ...(at && { IFD3: gpsTags(at) }),
    })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Noise doesn't compress, so this is a file of realistic weight. */
export function noisyPhoto(width, height) {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, background: "grey", noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** The red, green and blue at the middle of each quarter of a picture. */
export async function quarterPixels(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [
    [1, 1],
    [3, 1],
    [1, 3],
    [3, 3],
  ].map(([x, y]) => {
    const start =
      (Math.floor((info.height * y) / 4) * info.width + Math.floor((info.width * x) / 4)) * 3;
    return [...data.subarray(start, start + 3)];
  });
}

export async function quarterColours(bytes) {
  const gap = (a, b) => Math.hypot(...a.map((value, channel) => value - b[channel]));
  return (await quarterPixels(bytes)).map(
    (pixel) =>
      Object.keys(COLOURS).sort((a, b) => gap(pixel, COLOURS[a]) - gap(pixel, COLOURS[b]))[0],
  );
}

export async function download(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The kinds of metadata that a picture carries. */
export async function metadataIn(bytes) {
  const found = await sharp(bytes).metadata();
  return ["exif", "xmp", "iptc", "icc", "comments"].filter((kind) => found[kind]);
}
