import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { RecordStore } from "@/lib/device/types";

export interface Identified {
  id: string;
}

/** Names a kind of record kept on the device. A field added later needs a default in `schema`. */
export interface CollectionKind<Item extends Identified> {
  name: string;
  schema: z.ZodType<Item>;
}

export interface CollectionState<Item> {
  loaded: boolean;
  items: ReadonlyMap<string, Item>;
}

/** Records kept on the device, one per key, with a copy in memory that screens subscribe to. */
export class Collection<Item extends Identified> {
  readonly state = createStore<CollectionState<Item>>(() => ({ loaded: false, items: new Map() }));
  readonly loaded: Promise<void>;

  constructor(
    private readonly schema: z.ZodType<Item>,
    private readonly store: RecordStore,
    signal: AbortSignal,
  ) {
    this.loaded = store.all().then((records) => {
      const stored = records
        .flatMap((json) => this.parse(json) ?? [])
        .map((item): [string, Item] => [item.id, item]);
      this.state.setState(({ items }) => ({ loaded: true, items: new Map([...stored, ...items]) }));
    });
    store.watch?.((id) => void this.readStored(id).then((item) => this.show(id, item)), signal);
  }

  all(): Item[] {
    return [...this.state.getState().items.values()];
  }

  get(id: string): Item | undefined {
    return this.state.getState().items.get(id);
  }

  /** Reads past the copy in memory, which can be a moment behind another tab. */
  async readStored(id: string): Promise<Item | undefined> {
    return this.parse(await this.store.get(id));
  }

  /** Shows at once; resolves when the record is safe on the device. */
  put(item: Item): Promise<void> {
    const stored = this.store.set(item.id, JSON.stringify(item));
    this.show(item.id, item);
    return stored;
  }

  /** Does nothing if the record is gone. */
  async update(id: string, change: (item: Item) => Partial<Item>): Promise<void> {
    const item = this.get(id);
    if (item) await this.put({ ...item, ...change(item) });
  }

  remove(id: string): Promise<void> {
    const removed = this.store.remove(id);
    this.show(id, undefined);
    return removed;
  }

  /** A record that doesn't parse stays stored: a newer version in another tab may have written it. */
  private parse(json: string | undefined): Item | undefined {
    return json === undefined ? undefined : this.schema.safeParse(JSON.parse(json)).data;
  }

  private show(id: string, item: Item | undefined): void {
    const items = new Map(this.state.getState().items);
    if (item) items.set(id, item);
    else items.delete(id);
    this.state.setState({ items });
  }
}
