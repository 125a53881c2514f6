const SIGNATURES = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

export const SIGNATURE_BYTES = 12;

/** The extension that a picture's first bytes call for, whatever the file is named. */
export function pictureFormatOf(firstBytes: ArrayBuffer): string | undefined {
  const start = String.fromCharCode(...new Uint8Array(firstBytes.slice(0, SIGNATURE_BYTES)));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
}
