import type { Place } from "@wayflag/contract/places";

/** The line under a place's name: "Wyoming, United States". A sight in a town names the town. */
export function whereabouts({ name, town, region, countryName }: Place): string {
  const parts = [town?.name ?? region, countryName].filter((part) => part && part !== name);
  return [...new Set(parts)].join(", ");
}
