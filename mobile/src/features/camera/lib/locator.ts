import { createStore } from "zustand/vanilla";
import type { Position } from "@wayflag/contract/geo";
import type { Clock } from "@/lib/clock";

export const LATE_FIX_MS = 30_000;

/** Asks for permission if need be, and reports each fix. Gives a function that stops. */
export type WatchPosition = (
  onFix: (position: Position) => void,
  onDenied: () => void,
) => () => void;

/** Knows where the device is, for as long as the camera is open or a shot waits for its fix. */
export class Locator {
  readonly state = createStore<{ fix: Position | null; denied: boolean }>(() => ({
    fix: null,
    denied: false,
  }));

  private holders = 0;
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly watchPosition: WatchPosition,
    private readonly clock: Clock,
  ) {}

  /** Keeps the watch running until the function that it gives is called. */
  hold(): () => void {
    if (this.holders++ === 0) this.start();
    return () => {
      if (--this.holders === 0) this.stop();
    };
  }

  /** For when the app returns from the background, where no fixes arrive. */
  renewFix(): void {
    if (!this.state.getState().fix) return;
    this.stop();
    this.start();
  }

  /** The position now. If there is none yet, `late` gives the first within 30 s, or null. */
  locate(): { position: Position | null; late?: Promise<Position | null> } {
    const { fix, denied } = this.state.getState();
    if (fix || denied) return { position: fix };
    const late = new Promise<Position | null>((resolve) => {
      const finish = (position: Position | null): void => {
        for (const stop of running) stop();
        resolve(position);
      };
      const running = [
        this.state.subscribe((state) => finish(state.fix)),
        this.clock.after(LATE_FIX_MS, () => finish(null)),
        this.hold(),
      ];
    });
    return { position: null, late };
  }

  private start(): void {
    this.stopWatching = this.watchPosition(
      (fix) => this.state.setState({ fix, denied: false }),
      () => this.state.setState({ fix: null, denied: true }),
    );
  }

  private stop(): void {
    this.stopWatching?.();
    // The next shot may be taken in another town.
    this.state.setState(this.state.getInitialState());
  }
}
