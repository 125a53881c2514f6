import { createStore } from "zustand/vanilla";
import { formatCaptureTime } from "@wayflag/contract/capture-time";
import type { Position } from "@wayflag/contract/geo";
import { LIMITS } from "@wayflag/contract/limits";
import {
  POST_FULL,
  sourceKeysOf,
  type Capture,
  type DevicePhoto,
  type DeviceVideo,
  type DraftItem,
} from "@/features/drafts/lib/draft";
import { changeItems } from "@/features/drafts/usecases/drafting";
import { PREVIEW_SIDE, storePhoto } from "@/features/drafts/usecases/store-photo";
import { openClip, storeVideo, videoReader } from "@/features/drafts/usecases/store-video";
import { NoAnswer } from "@/lib/api/failures";
import { releaseTemporary } from "@/lib/device/files";
import { scalePicture } from "@/lib/device/pictures";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast, toastFailure } from "@/lib/toast";
import { LATE_FIX_MS, type Locator } from "../lib/locator";
import {
  LIMIT_REACHED,
  recordedSegments,
  roomMs,
  withoutLastSegment,
  withTake,
} from "../lib/segments";
import type { Lens } from "../lib/viewfinder";
import { cameraDraft, changeCameraItems } from "../stores/camera-draft";
import { useCameraSettings } from "../stores/camera-settings";

/** A recorder can lose its last frames, so it runs on past the limit and the trim cuts it there. */
const RUN_ON_MS = 200;

const TOO_SHORT = `Too short. Keep holding for at least ${LIMITS.segmentMinMs / 1000} s.`;
const NOT_SAVED = "That couldn't be saved. This device may be out of space.";

interface Stamp {
  capture: Capture;
  late: Promise<Position | null> | undefined;
}

interface ShootState {
  /** How many shots, segments and deletions have yet to reach the draft. */
  unsaved: number;
  recordingSince: number | null;
  /** The length of a segment that has ended and is being saved. */
  savingMs: number;
}

/** Takes photos and records segments, and puts each into the camera's draft at once, in order. */
export class Shoot {
  readonly state = createStore<ShootState>(() => ({
    unsaved: 0,
    recordingSince: null,
    savingMs: 0,
  }));

  private queue = Promise.resolve();
  private endHold: (() => void) | undefined;

  constructor(
    private readonly space: MemberSpace,
    readonly locator: Locator,
  ) {}

  /** False if the post has no room for it. */
  takePhoto(lens: Lens): boolean {
    if (this.items().length + this.state.getState().unsaved >= LIMITS.postItems) {
      showToast(POST_FULL);
      return false;
    }
    const { ratio, turned, flash } = useCameraSettings.getState();
    const stamp = this.stamp(this.space.clock.now());
    const shot = lens.takePhoto({ ratio, turned, flash: flash && lens.hasFlash }).catch(() => null);
    this.inTurn(async () => {
      const uri = await shot;
      if (!uri) return showToast("The camera didn't take that photo. Try again.");
      try {
        const preview = await scalePicture(uri, PREVIEW_SIDE);
        const photo = { uri, extension: "jpg", preview, ...stamp.capture };
        await this.keep(await storePhoto(this.space, photo), stamp);
      } finally {
        releaseTemporary(uri);
      }
    });
    return true;
  }

  /** Records until `endSegment`, the time limit or the loss of the camera. */
  startSegment(lens: Lens): void {
    this.endSegment();
    const released = new Promise<void>((resolve) => (this.endHold = resolve));
    this.inTurn(() => this.recordSegment(lens, released));
  }

  endSegment(): void {
    this.endHold?.();
  }

  deleteLastSegment(): void {
    this.inTurn(async () => {
      const draft = cameraDraft(this.space);
      if (draft) await changeItems(this.space, draft.id, withoutLastSegment);
    });
  }

  private items(): DraftItem[] {
    return cameraDraft(this.space)?.items ?? [];
  }

  private inTurn(work: () => Promise<void>): void {
    const count = (change: number): void =>
      this.state.setState(({ unsaved }) => ({ unsaved: unsaved + change }));
    count(1);
    this.queue = this.queue
      .then(work)
      .catch((error: unknown) => showToast(error instanceof NoAnswer ? error.message : NOT_SAVED))
      .finally(() => count(-1));
  }

  private async recordSegment(lens: Lens, released: Promise<void>): Promise<void> {
    const { clock } = this.space;
    const segments = recordedSegments(this.items());
    if (roomMs(segments) === 0) return showToast(LIMIT_REACHED);
    if (segments.length === 0 && this.items().length >= LIMITS.postItems)
      return showToast(POST_FULL);

    // Nothing is recorded that couldn't be read afterwards.
    await videoReader.load();
    const recording = await lens.record();
    const startedAt = clock.now();
    this.state.setState({ recordingSince: startedAt });
    const cancelLimit = clock.after(roomMs(segments) + RUN_ON_MS, () => recording.stop());
    void released.then(() => recording.stop());

    let uri: string | undefined;
    try {
      uri = await recording.finished.finally(() => {
        cancelLimit();
        this.state.setState({ recordingSince: null, savingMs: clock.now() - startedAt });
      });
      const clip = await openClip(uri);
      if (!clip || clip.lengthMs < LIMITS.segmentMinMs) return showToast(TOO_SHORT);
      const stamp = this.stamp(startedAt);
      await this.keep(
        await storeVideo(this.space, clip, { ...stamp.capture, recorded: true }),
        stamp,
      );
    } catch (error) {
      // A mere tap can end before the recorder has a frame to write.
      if (clock.now() - startedAt >= LIMITS.segmentMinMs) throw error;
      showToast(TOO_SHORT);
    } finally {
      this.state.setState({ savingMs: 0 });
      if (uri) releaseTemporary(uri);
    }
  }

  private stamp(takenAtMs: number): Stamp {
    const { position, late } = this.locator.locate();
    const takenAt = formatCaptureTime(takenAtMs, -new Date(takenAtMs).getTimezoneOffset());
    const awaitsFixUntil = late && this.space.clock.now() + LATE_FIX_MS;
    return { capture: { takenAt, position, awaitsFixUntil }, late };
  }

  private async keep(shot: DevicePhoto | DeviceVideo, { late }: Stamp): Promise<void> {
    this.state.setState({ savingMs: 0 });
    const draftId = await changeCameraItems(this.space, (items) =>
      shot.type === "photo" ? [...items, shot] : withTake(items, shot),
    );
    const attach = (position: Position | null): Promise<void> =>
      changeItems(this.space, draftId, (items) =>
        items.map((item) =>
          // A video that has grown since waits for its newest segment's fix instead.
          sourceKeysOf(item).at(-1) === sourceKeysOf(shot)[0] && item.type !== "posted"
            ? { ...item, position: item.position ?? position, awaitsFixUntil: undefined }
            : item,
        ),
      );
    if (late) toastFailure(late.then(attach));
  }
}
