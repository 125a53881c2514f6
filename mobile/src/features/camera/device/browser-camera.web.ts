import { fitWithin, type Size } from "@wayflag/contract/media";
import { brightnessFor, GRID_SIDE, MOST_EV, sampleLuma, type LumaGrid } from "../lib/exposure";
import { cropOf, type Rect } from "../lib/framing";
import type { Lens, Point, Recording } from "../lib/viewfinder";

/** Camera controls that some browsers have and TypeScript's DOM types lack. */
interface Controls extends MediaTrackConstraintSet {
  exposureCompensation?: number;
  pointsOfInterest?: Point[];
  torch?: boolean;
  zoom?: number;
}

interface Abilities extends MediaTrackCapabilities {
  exposureCompensation?: { min: number; max: number };
  focusMode?: string[];
  torch?: boolean;
  zoom?: { min: number; max: number };
}

/** A range wider than this isn't in stops: webcams report their brightness knob in its place. */
const WIDEST_EV_RANGE = 10;

/** How long the camera's metering takes to follow the torch. */
const TORCH_SETTLES_MS = 600;

const BITS_PER_PIXEL_SECOND = 4;

/** A browser's camera stream, playing in `video`. */
export class BrowserCamera {
  private readonly abilities: Abilities;
  private brightness = 1;
  private zoom = 1;

  constructor(
    private readonly video: HTMLVideoElement,
    private readonly stream: MediaStream,
    private readonly track: MediaStreamTrack,
    private readonly traits: { mirrored: boolean; canFlip: boolean },
  ) {
    this.abilities = track.getCapabilities();
    video.style.scale = traits.mirrored ? "-1 1" : "";
  }

  lens(): Lens {
    const { torch, focusMode, zoom } = this.abilities;
    return {
      picture: this.picture(),
      canFlip: this.traits.canFlip,
      canExpose: true,
      hasFlash: torch === true,
      hasSound: this.stream.getAudioTracks().length > 0,
      focusAt: focusMode?.includes("single-shot") ? (point) => this.focusAt(point) : undefined,
      zoom: zoom && {
        ...zoom,
        get: () => this.zoom,
        set: (next) => void this.control({ zoom: (this.zoom = next) }),
      },
      takePhoto: async ({ flash, ...framing }) => {
        if (flash) {
          await this.control({ torch: true });
          await new Promise((resume) => setTimeout(resume, TORCH_SETTLES_MS));
        }
        const crop = cropOf(this.picture(), framing);
        const { canvas } = this.draw(crop, crop);
        if (flash) void this.control({ torch: false });
        return URL.createObjectURL(
          await canvas.convertToBlob({ type: "image/jpeg", quality: 0.95 }),
        );
      },
      record: () => this.record(),
    };
  }

  /** Where the camera can't compensate, the same gain goes on preview, zebra and photo. */
  setExposure(ev: number): void {
    const { min = 0, max = 0 } = this.abilities.exposureCompensation ?? {};
    const inCamera = min <= -MOST_EV && max >= MOST_EV && max <= WIDEST_EV_RANGE;
    if (inCamera) void this.control({ exposureCompensation: ev });
    this.brightness = inCamera ? 1 : brightnessFor(ev);
    this.video.style.filter = this.brightness === 1 ? "" : `brightness(${this.brightness})`;
  }

  sample(): LumaGrid {
    const size = fitWithin(this.picture(), GRID_SIDE);
    const pen = this.draw({ x: 0, y: 0, ...this.picture() }, size);
    const { data } = pen.getImageData(0, 0, size.width, size.height);
    return sampleLuma(size, (x, y) => {
      const level = (channel: number): number => data[(y * size.width + x) * 4 + channel] ?? 0;
      return 0.299 * level(0) + 0.587 * level(1) + 0.114 * level(2);
    });
  }

  private picture(): Size {
    return { width: this.video.videoWidth, height: this.video.videoHeight };
  }

  /** A camera may turn down a control that it listed. It then just carries on as it was. */
  private control(controls: Controls): Promise<void> {
    return this.track.applyConstraints({ advanced: [controls] }).catch(() => undefined);
  }

  private focusAt({ x, y }: Point): void {
    const [across, down] = [x / this.video.clientWidth, y / this.video.clientHeight];
    const point = { x: this.traits.mirrored ? 1 - across : across, y: down };
    void this.control({ pointsOfInterest: [point] });
  }

  /** A part of the present frame, as the preview shows it. */
  private draw(part: Rect, { width, height }: Size): OffscreenCanvasRenderingContext2D {
    const pen = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
    if (!pen) throw new Error("The browser gave no canvas");
    if (this.traits.mirrored) pen.setTransform(-1, 0, 0, 1, width, 0);
    pen.drawImage(this.video, part.x, part.y, part.width, part.height, 0, 0, width, height);
    if (this.brightness !== 1) {
      // Safari's canvas takes no CSS filters.
      const image = pen.getImageData(0, 0, width, height);
      image.data.set(image.data.map((level, n) => (n % 4 === 3 ? level : level * this.brightness)));
      pen.putImageData(image, 0, 0);
    }
    return pen;
  }

  private async record(): Promise<Recording> {
    const { width, height } = this.picture();
    const recorder = new MediaRecorder(this.stream, {
      videoBitsPerSecond: width * height * BITS_PER_PIXEL_SECOND,
    });
    const finished = new Promise<string>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    });
    // With no timeslice the file comes whole, and states its length.
    recorder.start();
    await Promise.race([new Promise((started) => (recorder.onstart = started)), finished]);
    return { finished, stop: () => recorder.stop() };
  }
}
