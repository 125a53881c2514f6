import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
import { Refusal } from "@wayflag/contract/errors";
import type { Context } from "@/core/context";
import type { Settings } from "@/core/settings";

/** Fixed, since ffmpeg's memory grows with its threads. */
export const THREADS = 4;

/** The kernel's limits hold even for an ffmpeg that outlives a killed server. */
const WITHIN_LIMITS = 'ulimit -d "$1"; ulimit -t "$2"; shift 2; exec nice "$@"';

/** The program couldn't be started, or was told to stop. */
const INTERRUPTED_CODES = [126, 127, 255];
const DISK_FULL = /No space left|quota exceeded/;
const OUT_OF_MEMORY = /Cannot allocate memory|malloc of size/;

/** ffmpeg's options by name, without the dash. */
export type Options = Record<string, string | number>;

export function flags(options: Options): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

/** Opens a member's file. Without the two lists, a playlist named .mp4 could read other files. */
export function untrustedInput(path: string, options: Options = {}): string[] {
  return flags({
    protocol_whitelist: "file",
    format_whitelist: "mov,matroska",
    ...options,
    i: path,
  });
}

export function undecodable(): Refusal {
  return new Refusal("damaged_file", "The video can't be decoded. It may be damaged or cut short.");
}

/** A fault of the file becomes a refusal. Any other stays an error, and is worth another try. */
function blame(error: ExecFileException): never {
  const { name, code, stderr = "" } = error;
  const interrupted = name === "AbortError" || !code || INTERRUPTED_CODES.includes(Number(code));
  if (interrupted || DISK_FULL.test(stderr)) throw error;
  if (!OUT_OF_MEMORY.test(stderr)) throw undecodable();
  throw new Refusal("too_large", "The video needs more memory than this server allows for one.");
}

/** Runs ffmpeg and ffprobe at low priority and within the limits, until `signal` aborts. */
export class VideoTools {
  constructor(
    private readonly settings: Settings,
    private readonly signal: AbortSignal,
  ) {}

  async ffmpeg(...args: string[]): Promise<void> {
    await this.run(this.settings.FFMPEG_PATH, ["-nostdin", ...args]);
  }

  ffprobe(...args: string[]): Promise<{ stdout: string; stderr: string }> {
    return this.run(this.settings.FFPROBE_PATH, args);
  }

  private run(program: string, args: string[]): Promise<{ stdout: string; stderr: string }> {
    const { VIDEO_MEMORY_MB, VIDEO_TIMEOUT_SECONDS } = this.settings;
    const limits = [VIDEO_MEMORY_MB * 1024, VIDEO_TIMEOUT_SECONDS * THREADS].map(String);
    return promisify(execFile)(
      "sh",
      ["-c", WITHIN_LIMITS, "sh", ...limits, program, "-v", "error", ...args],
      { signal: this.signal, maxBuffer: 64 * 1024 * 1024 },
    ).catch(blame);
  }
}

/** For a look at a file while a request waits. */
export function quickTools(settings: Settings): VideoTools {
  return new VideoTools(settings, AbortSignal.timeout(60_000));
}

const checks = new Map<string, Promise<boolean>>();

async function checkTools({ settings, log }: Context): Promise<boolean> {
  const tools = quickTools(settings);
  try {
    await Promise.all([tools.ffmpeg("-version"), tools.ffprobe("-version")]);
    return true;
  } catch {
    log.warn("Video is off. Install ffmpeg, or set FFMPEG_PATH and FFPROBE_PATH.");
    return false;
  }
}

/** Asked once in a process's life. */
export function supportsVideo(context: Context): Promise<boolean> {
  const programs = [context.settings.FFMPEG_PATH, context.settings.FFPROBE_PATH].join();
  const check = checks.get(programs) ?? checkTools(context);
  checks.set(programs, check);
  return check;
}
