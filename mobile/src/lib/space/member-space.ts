import type { QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "@/lib/api/client";
import type { Clock } from "@/lib/clock";
import { Collection, type CollectionKind, type Identified } from "@/lib/collection";
import type { FileStore, RecordStore, RunAlone } from "@/lib/device/types";
import { ENTRIES, type Handler } from "@/lib/outbox/errand";
import { Outbox, type Connection } from "@/lib/outbox/outbox";

export interface Device {
  clock: Clock;
  connection: Connection;
  openRecords(name: string): RecordStore;
  openFiles(name: string): FileStore;
  runAlone: RunAlone;
}

/**
 * All that one member has on this device. Each store is named after the member and `api` carries
 * only their token, so one account's data can't be shown or sent as another's.
 */
export class MemberSpace {
  readonly outbox: Outbox;
  readonly files: FileStore;
  readonly clock: Clock;

  private readonly lifetime = new AbortController();
  /** Aborts when the member signs out. */
  readonly signal: AbortSignal = this.lifetime.signal;
  private readonly collections = new Map<string, unknown>();
  /** The name of every collection that the member has ever opened here. */
  private readonly catalogue: RecordStore;

  constructor(
    readonly memberId: string,
    readonly api: ApiClient,
    readonly cache: QueryClient,
    private readonly device: Device,
  ) {
    this.clock = device.clock;
    this.files = device.openFiles(`${memberId}.files`);
    this.catalogue = this.openRecords("collections");
    this.outbox = new Outbox(this.collection(ENTRIES), device.clock, device.connection);
  }

  collection<Item extends Identified>({ name, schema }: CollectionKind<Item>): Collection<Item> {
    const open = this.collections.get(name);
    if (open instanceof Collection) return open;
    const collection = new Collection(schema, this.openRecords(name), this.signal);
    this.collections.set(name, collection);
    void this.catalogue.set(name, name);
    return collection;
  }

  startSending(handlers: Handler[]): void {
    const { signal } = this;
    // While another browser tab does the sending, its handlers update its cache and not ours.
    const stopFollowing = this.outbox.entries.state.subscribe((now, before) => {
      if (now.items.size < before.items.size) void this.cache.invalidateQueries();
    });
    this.device
      .runAlone(`${this.memberId}.outbox`, signal, () => {
        stopFollowing();
        return this.outbox.run(handlers, signal);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
  }

  close(): void {
    this.lifetime.abort();
  }

  /** Removes the member's records and files from the device, once their account is deleted. */
  async erase(): Promise<void> {
    for (const name of await this.catalogue.all()) await this.openRecords(name).clear();
    await Promise.all([this.files.clear(), this.catalogue.clear()]);
  }

  private openRecords(name: string): RecordStore {
    return this.device.openRecords(`${this.memberId}.${name}`);
  }
}
