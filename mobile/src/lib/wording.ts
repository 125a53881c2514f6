import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "now", "5 min", "2 h", "3 d", then the date. */
export function timeAgo(time: string | number, now: number = Date.now()): string {
  const minutes = Math.floor((now - new Date(time).getTime()) / 60_000);
  if (minutes < 1) return "now";
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  if (minutes < 7 * 24 * 60) return `${Math.floor(minutes / (24 * 60))} d`;
  return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}

const digits = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
  return digits.format(count);
}

/** "1 post", "1,204 posts". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "Kyoto", "Kyoto and Osaka", "Tokyo, Kyoto and Osaka". */
export function listNames(names: string[]): string {
  return [names.slice(0, -1).join(", "), ...names.slice(-1)].filter(Boolean).join(" and ");
}

/** "600 m", "2.3 km", "3,200 km". */
export function formatDistance(km: number): string {
  const rounded = Number(km.toPrecision(2));
  return rounded < 1 ? `${Math.round(rounded * 100) * 10} m` : `${formatCount(rounded)} km`;
}

/** "0:15", "12:03". */
export function formatLength(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
