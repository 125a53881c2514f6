import { RATIO_VALUES, type Ratio, type Size } from "@wayflag/contract/media";

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface Framing {
  ratio: Ratio;
  /** The frame's long side follows the camera's, unless the member has turned it. */
  turned: boolean;
}

function centred(size: Size, within: Size): Rect {
  return { ...size, x: (within.width - size.width) / 2, y: (within.height - size.height) / 2 };
}

function frameSize(picture: Size, { ratio, turned }: Framing): Size {
  const lying = picture.width >= picture.height !== turned;
  const shape = lying ? RATIO_VALUES[ratio] : 1 / RATIO_VALUES[ratio];
  const width = Math.min(picture.width, picture.height * shape);
  return { width, height: width / shape };
}

/** The pixels of a picture that are inside the frame. */
export function cropOf(picture: Size, framing: Framing): Rect {
  const { width, height } = frameSize(picture, framing);
  const crop = centred({ width: Math.round(width), height: Math.round(height) }, picture);
  return { ...crop, x: Math.floor(crop.x), y: Math.floor(crop.y) };
}

/**
 * Where the frame and the whole picture lie on a stage. The frame is as large as fits, so the
 * picture can reach past the stage. With no framing the two are the same.
 */
export function layOut(
  stage: Size,
  picture: Size,
  framing: Framing | undefined,
): { frame: Rect; picture: Rect } {
  const frame = framing ? frameSize(picture, framing) : picture;
  const scale = Math.min(stage.width / frame.width, stage.height / frame.height);
  const place = ({ width, height }: Size): Rect =>
    centred({ width: width * scale, height: height * scale }, stage);
  return { frame: place(frame), picture: place(picture) };
}
