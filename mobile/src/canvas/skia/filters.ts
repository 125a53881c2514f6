import {
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";
import QuickLRU from "quick-lru";
import { LIMITS } from "@wayflag/contract/limits";
import { giveWayToScreen } from "@/lib/device/give-way";

const JPEG_QUALITY = LIMITS.photoQuality * 100;
/** In a browser, a filter takes about 50 ms over this many. */
const PIXELS_AT_A_TIME = 450_000;

let latest: Promise<unknown> = Promise.resolve();

/** One picture at a time, or the steps of nine would all fall between the same two frames. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = latest.then(work, work);
  latest = result;
  return result;
}

/** CanvasKit's objects are never collected, so each image is freed after its one use. */
async function spend<Result>(
  coming: Promise<SkImage>,
  work: (image: SkImage) => Result | Promise<Result>,
): Promise<Result> {
  const image = await coming;
  try {
    await giveWayToScreen();
    return await work(image);
  } finally {
    image.dispose();
  }
}

async function drawOnWhite(
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkImage> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error("Skia gave no surface");
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color("white"));
    await draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

async function open(uri: string, shortSide = Infinity): Promise<SkImage> {
  const data = await Skia.Data.fromURI(uri);
  await giveWayToScreen();
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error("Skia can't decode the picture");
  const scale = Math.min(1, shortSide / Math.min(image.width(), image.height()));
  const [width, height] = [Math.ceil(image.width() * scale), Math.ceil(image.height() * scale)];
  return drawOnWhite(width, height, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      Skia.XYWHRect(0, 0, width, height),
      scale < 1 ? FilterMode.Linear : FilterMode.Nearest,
      scale < 1 ? MipmapMode.Nearest : MipmapMode.None,
    ),
  ).finally(() => image.dispose());
}

function throughMatrix(image: SkImage, matrix: number[]): Promise<SkImage> {
  const [width, height] = [image.width(), image.height()];
  const rows = Math.ceil(PIXELS_AT_A_TIME / width);
  return drawOnWhite(width, height, async (canvas) => {
    const [paint, filter] = [Skia.Paint(), Skia.ColorFilter.MakeMatrix(matrix)];
    paint.setColorFilter(filter);
    for (let top = 0; top < height; top += rows) {
      if (top > 0) await giveWayToScreen();
      canvas.save();
      canvas.clipRect(Skia.XYWHRect(0, top, width, rows), ClipOp.Intersect, false);
      canvas.drawImage(image, 0, 0, paint);
      canvas.restore();
    }
    for (const used of [filter, paint]) used.dispose();
  });
}

/** The picture in sRGB, as a JPEG that is fine enough to be compressed again. */
export function toScreenColours(uri: string): Promise<Uint8Array> {
  return inTurn(() => spend(open(uri), (image) => image.encodeToBytes(ImageFormat.JPEG, 98)));
}

/** The picture through a colour matrix, as a JPEG. */
export function bakeFilter(uri: string, matrix: number[]): Promise<Uint8Array> {
  const toJpeg = (image: SkImage): Uint8Array =>
    image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  return inTurn(() => spend(open(uri), (plain) => spend(throughMatrix(plain, matrix), toJpeg)));
}

/** The photo in the editor and in its strip, so that trying another filter decodes nothing. */
const previewed = new QuickLRU<string, SkImage>({
  maxSize: 3,
  onEviction: (_, image) => image.dispose(),
});

/** The picture through a colour matrix, as a URI that any image view can show. */
export function previewFilter(uri: string, matrix: number[], shortSide: number): Promise<string> {
  const toUri = (image: SkImage): string =>
    `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
  return inTurn(async () => {
    const key = `${shortSide} ${uri}`;
    const plain = previewed.get(key) ?? (await open(uri, shortSide));
    if (!previewed.has(key)) previewed.set(key, plain);
    return spend(throughMatrix(plain, matrix), toUri);
  });
}
