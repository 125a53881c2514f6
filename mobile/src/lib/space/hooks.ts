import { createContext, use, useMemo } from "react";
import { createStore, useStore } from "zustand";
import type { Account } from "@wayflag/contract/auth";
import type { CollectionKind, CollectionState, Identified } from "@/lib/collection";
import { ENTRIES, entriesOf, type Entry, type Errand } from "@/lib/outbox/errand";
import { useCurrentSpace } from "./current-space";
import type { MemberSpace } from "./member-space";

export interface Member {
  account: Account;
  space: MemberSpace;
}

export const MemberContext = createContext<Member | null>(null);

/** For screens that only members reach. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error("useMember needs <MembersOnly> above it");
  return member;
}

const guestsCollection = createStore<CollectionState<never>>(() => ({
  loaded: true,
  items: new Map<string, never>(),
}));

/** Empty for a guest. */
export function useCollection<Item extends Identified>(
  kind: CollectionKind<Item>,
): CollectionState<Item> {
  return useStore(useCurrentSpace()?.collection(kind).state ?? guestsCollection);
}

/** The unsent entries of one kind, oldest first. */
export function useQueued<Payload>(errand: Errand<Payload>): Entry<Payload>[] {
  const { items } = useCollection(ENTRIES);
  return useMemo(() => entriesOf(errand, items.values()), [errand, items]);
}
