import { z } from "zod";

const MINUTE_MS = 60_000;

/** An instant with the UTC offset of the place where it was taken: 2026-03-05T23:30:00.000+09:00. */
export const captureTime = z.iso
  .datetime({ offset: true })
  .refine((time) => time >= "1800" && time < "3000", "This capture time can't be right.");

const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, "0");

export function formatCaptureTime(instantMs: number, offsetMinutes: number): string {
  const wallClock = new Date(instantMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const minutes = Math.abs(offsetMinutes);
  const offset = `${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${wallClock}${offsetMinutes < 0 ? "-" : "+"}${offset}`;
}

/** The offset that ends `text` ("+09:00", "-0700" or "Z") in minutes, or null if none does. */
export function offsetMinutesOf(text: string): number | null {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)$/.exec(text) ?? [];
  if (!sign) return text.endsWith("Z") ? 0 : null;
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** The calendar day where the photo was taken, whatever the viewer's zone. */
export function localDay(takenAt: string): string {
  return takenAt.slice(0, 10);
}
