import { counted, formatCount } from "@/lib/wording";

/** "600 m", "2.3 km", "14 km". Positions are good to about 100 m, so nothing finer is shown. */
export function formatDistance(km: number): string {
  if (km < 0.95) return `${Math.max(1, Math.round(km * 10)) * 100} m`;
  return `${km < 9.95 ? km.toFixed(1) : formatCount(Math.round(km))} km`;
}

export function describePostCount(count: number): string {
  return count > 0 ? counted(count, "post") : "No posts yet";
}
