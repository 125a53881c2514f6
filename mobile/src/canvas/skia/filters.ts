import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";
import { LIMITS } from "@wayflag/contract/limits";

// Previews and exports are drawn by the same code, off screen, so their pixels match. A live
// canvas wouldn't: in browsers Skia shows its sRGB values as Display P3.

const JPEG_QUALITY = LIMITS.photoQuality * 100;

/** CanvasKit's objects are never collected, so each image is freed after its one use. */
function spend<Result>(image: SkImage, work: (image: SkImage) => Result): Result {
  try {
    return work(image);
  } finally {
    image.dispose();
  }
}

/** A copy on white, at `scale`, through `matrix` if there is one. */
function redraw(image: SkImage, scale: number, matrix?: number[]): SkImage {
  const [width, height] = [Math.ceil(image.width() * scale), Math.ceil(image.height() * scale)];
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error("Skia gave no surface");
  const paint = Skia.Paint();
  const filter = matrix && Skia.ColorFilter.MakeMatrix(matrix);
  if (filter) paint.setColorFilter(filter);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("white"));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(0, 0, width, height),
    scale < 1 ? FilterMode.Linear : FilterMode.Nearest,
    scale < 1 ? MipmapMode.Nearest : MipmapMode.None,
    paint,
  );
  const drawn = surface.makeImageSnapshot();
  for (const used of [filter, paint, surface]) used?.dispose();
  return drawn;
}

async function open(uri: string, shortSide = Infinity): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error("Skia can't decode the picture");
  const scale = Math.min(1, shortSide / Math.min(image.width(), image.height()));
  return spend(image, (decoded) => redraw(decoded, scale));
}

/** The picture in sRGB, as a JPEG that is fine enough to be compressed again. */
export async function toScreenColours(uri: string): Promise<Uint8Array> {
  return spend(await open(uri), (image) => image.encodeToBytes(ImageFormat.JPEG, 98));
}

/** The picture through a colour matrix, as a JPEG. */
export async function bakeFilter(uri: string, matrix: number[]): Promise<Uint8Array> {
  const filtered = spend(await open(uri), (plain) => redraw(plain, 1, matrix));
  return spend(filtered, (image) => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
}

/** The picture through each of the matrices, as URIs that any image view can show. */
export async function previewFilters(
  uri: string,
  matrices: number[][],
  shortSide: number,
): Promise<string[]> {
  const toUri = (image: SkImage): string =>
    `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
  return spend(await open(uri, shortSide), (plain) =>
    matrices.map((matrix) => spend(redraw(plain, 1, matrix), toUri)),
  );
}
