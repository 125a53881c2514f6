const PICTURE_SIGNATURES = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

const VIDEO_SIGNATURES = {
  // A Live Photo's clip has no `ftyp` box.
  mov: /^.{4}(ftypqt|wide|mdat|moov|free|skip)/s,
  mp4: /^.{4}ftyp/s,
  webm: /^\x1a\x45\xdf\xa3/,
};

export const SIGNATURE_BYTES = 12;

type Bytes = ArrayBuffer | Uint8Array;

function formatAmong(signatures: Record<string, RegExp>, firstBytes: Bytes): string | undefined {
  const start = String.fromCharCode(...new Uint8Array(firstBytes.slice(0, SIGNATURE_BYTES)));
  return Object.entries(signatures).find(([, signature]) => signature.test(start))?.[0];
}

/** The extension that a picture's first bytes call for, whatever the file is named. */
export function pictureFormatOf(firstBytes: Bytes): string | undefined {
  return formatAmong(PICTURE_SIGNATURES, firstBytes);
}

/** The same for a video. HEIC and AVIF share MP4's container, so pictures are ruled out first. */
export function videoFormatOf(firstBytes: Bytes): string | undefined {
  return pictureFormatOf(firstBytes) ? undefined : formatAmong(VIDEO_SIGNATURES, firstBytes);
}
