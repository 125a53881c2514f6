import { countFootprints, type Flag, type Footprints } from "@wayflag/contract/footprints";
import { counted } from "@/lib/wording";

export type CountryRow =
  | { kind: "country"; id: string; name: string; summary: string }
  | { kind: "flag"; id: string; flag: Flag };

const { compare } = new Intl.Collator("en");

/** Each country as a heading with its flags after it, both in alphabetical order. */
export function rowsByCountry({ flags, countryNames }: Footprints): CountryRow[] {
  const groups: Record<string, Flag[]> = {};
  for (const flag of flags)
    (groups[countryNames[flag.countryCode ?? ""] ?? "At sea"] ??= []).push(flag);

  return Object.entries(groups)
    .sort(([a], [b]) => compare(a, b))
    .flatMap(([name, group]): CountryRow[] => {
      const { posts } = countFootprints(group);
      const summary = `${counted(group.length, "flag")} · ${counted(posts, "post")}`;
      const rows = group
        .sort((a, b) => compare(a.name, b.name))
        .map((flag): CountryRow => ({ kind: "flag", id: flag.placeId, flag }));
      return [{ kind: "country", id: name, name, summary }, ...rows];
    });
}
