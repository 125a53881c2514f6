import type { Size } from "@wayflag/contract/media";
import type { LumaGrid } from "./exposure";
import type { Framing } from "./framing";

export type Mode = "photo" | "video";
export type Facing = "back" | "front";
export type Trouble = "denied" | "missing" | "busy" | "insecure";

export interface Point {
  x: number;
  y: number;
}

export interface Recording {
  /** Does nothing once the recording has ended. */
  stop(): void;
  /** A temporary file, whether the recording was stopped or the camera was taken away. */
  finished: Promise<string>;
}

/** A camera that is running. What the device can't do is absent or false. */
export interface Lens {
  /** The shape of the picture as it stands on the screen. */
  picture: Size;
  canFlip: boolean;
  canExpose: boolean;
  hasFlash: boolean;
  hasSound: boolean;
  /** Takes a point in the viewfinder's own box. */
  focusAt?: (point: Point) => void;
  zoom?: { min: number; max: number; get: () => number; set: (zoom: number) => void };
  /** Gives a temporary JPEG of what is inside the frame. */
  takePhoto(options: Framing & { flash: boolean }): Promise<string>;
  /** Resolves once frames are being written. */
  record(): Promise<Recording>;
}

/** Neither is there while the camera starts or rests. */
export interface CameraState {
  lens?: Lens;
  trouble?: Trouble;
}

/** What both viewfinders take. Each fills its parent, and asks for the permissions that it needs. */
export interface ViewfinderProps {
  mode: Mode;
  facing: Facing;
  /** False while the app is in the background. */
  active: boolean;
  exposureEv: number;
  onState: (state: CameraState) => void;
  /** When given, it is called a few times a second. */
  onLuma: ((grid: LumaGrid) => void) | undefined;
}
