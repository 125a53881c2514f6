import { createStore } from "zustand/vanilla";
import { explain, isFinal } from "@/lib/api/failures";
import type { Clock } from "@/lib/clock";
import type { Collection } from "@/lib/collection";
import { newId } from "@/lib/ids";
import {
  entriesOf,
  oldestFirst,
  type Entry,
  type Errand,
  type Handler,
  type Progress,
} from "./errand";

const RETRY_WAITS_MS = [5000, 30_000, 120_000];

export interface Connection {
  isOnline: () => boolean;
  /** Asks the API now. */
  check: () => Promise<boolean>;
  subscribe: (listener: (online: boolean) => void) => () => void;
}

/** Everything that a member has done and the server has yet to confirm. */
export class Outbox {
  /** By entry id, for the entries that are going out now. */
  readonly progress = createStore<Record<string, Progress | undefined>>(() => ({}));

  private readonly busyLanes = new Map<string, { entryId: string; controller: AbortController }>();
  /** Cancels each entry's wait for its next try. */
  private readonly waits = new Map<string, () => void>();
  private handlers: Handler[] = [];
  private outages = 0;

  constructor(
    readonly entries: Collection<Entry>,
    private readonly clock: Clock,
    private readonly connection: Connection,
  ) {}

  /** Resolves once the entry is safe on the device. */
  async add<Payload>(errand: Errand<Payload>, payload: Payload): Promise<void> {
    await this.entries.loaded;
    const { kind } = errand;
    const subject = errand.subject?.(payload);
    const earlier = this.entries.all();
    // Order must hold even when the device's clock is set back.
    const queuedAt = earlier.reduce(
      (time, entry) => Math.max(time, entry.queuedAt + 1),
      this.clock.now(),
    );
    const replaced = earlier.filter(
      (entry) => subject && entry.kind === kind && entry.subject === subject,
    );
    await Promise.all([
      this.entries.put({
        id: newId(),
        kind,
        payload,
        lane: errand.lane(payload),
        subject,
        queuedAt,
        failures: 0,
      }),
      ...replaced.map(({ id }) => this.withdraw(id)),
    ]);
  }

  queued<Payload>(errand: Errand<Payload>): Entry<Payload>[] {
    return entriesOf(errand, this.entries.all());
  }

  withdraw(entryId: string): Promise<void> {
    return this.entries.remove(entryId);
  }

  async withdrawSubject({ kind }: Pick<Errand<unknown>, "kind">, subject: string): Promise<void> {
    const entry = this.entries
      .all()
      .find((queued) => queued.kind === kind && queued.subject === subject);
    if (entry) await this.withdraw(entry.id);
  }

  retry(entryId: string): Promise<void> {
    this.endWait(entryId);
    return this.entries.update(entryId, () => ({ failures: 0, failed: undefined }));
  }

  skipWaits(): void {
    for (const entryId of this.waits.keys()) this.endWait(entryId);
    this.sendWhatIsDue();
  }

  /** Sends until `signal` aborts. */
  async run(handlers: Handler[], signal: AbortSignal): Promise<void> {
    await this.entries.loaded;
    if (signal.aborted) return;
    this.handlers = handlers;
    const subscriptions = [
      this.entries.state.subscribe(() => this.sendWhatIsDue()),
      this.connection.subscribe((online) => (online ? this.skipWaits() : this.outages++)),
    ];
    this.sendWhatIsDue();

    await new Promise((stop) => signal.addEventListener("abort", stop));
    this.handlers = [];
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const { controller } of this.busyLanes.values()) controller.abort();
    for (const entryId of this.waits.keys()) this.endWait(entryId);
  }

  private sendWhatIsDue(): void {
    for (const { entryId, controller } of this.busyLanes.values()) {
      if (!this.entries.get(entryId)) controller.abort();
    }
    if (!this.connection.isOnline()) return;

    const seenLanes = new Set<string>();
    for (const entry of oldestFirst(this.entries.all())) {
      if (entry.failed || seenLanes.has(entry.lane)) continue;
      seenLanes.add(entry.lane);
      const handler = this.handlers.find(({ kind }) => kind === entry.kind);
      // A retry in another tab can't end the wait, but it does clear the failures.
      const isWaiting = entry.failures > 0 && this.waits.has(entry.id);
      if (handler && !this.busyLanes.has(entry.lane) && !isWaiting) void this.send(entry, handler);
    }
  }

  private async send(entry: Entry, handler: Handler): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const outagesBefore = this.outages;
    let { failures } = entry;
    this.endWait(entry.id);
    this.busyLanes.set(entry.lane, { entryId: entry.id, controller });
    try {
      await handler.send(entry.payload, {
        signal,
        report: (progress) => this.progress.setState({ [entry.id]: progress }),
        madeHeadway: () => (failures = 0),
      });
      await this.entries.remove(entry.id);
    } catch (error) {
      // Being offline uses up no tries.
      const counts =
        isFinal(error) || ((await this.connection.check()) && this.outages === outagesBefore);
      if (counts && !signal.aborted) await this.recordFailure({ ...entry, failures }, error);
    } finally {
      this.progress.setState(({ [entry.id]: _ended, ...others }) => others, true);
      this.busyLanes.delete(entry.lane);
      this.sendWhatIsDue();
    }
  }

  private recordFailure({ id, failures }: Entry, error: unknown): Promise<void> {
    const waitMs = RETRY_WAITS_MS[failures];
    if (isFinal(error) || waitMs === undefined) {
      const code = isFinal(error) ? error.code : undefined;
      return this.entries.update(id, () => ({ failed: { reason: explain(error), code } }));
    }
    const cancel = this.clock.after(waitMs, () => {
      this.endWait(id);
      this.sendWhatIsDue();
    });
    this.waits.set(id, cancel);
    return this.entries.update(id, () => ({ failures: failures + 1 }));
  }

  private endWait(entryId: string): void {
    this.waits.get(entryId)?.();
    this.waits.delete(entryId);
  }
}
