export const LIMITS = {
  pageSize: 20,

  displayName: 30,
  bio: 160,
  caption: 500,
  comment: 300,
  message: 1000,
  travelogueTitle: 80,
  travelogueText: 2000,
  travelogueBlocks: 1000,

  passwordMin: 8,
  passwordMax: 200,

  postItems: 9,
  fileMegabytes: 200,
  photoMegapixels: 100,
  photoSide: 2048,
  photoQuality: 0.85,

  videoMs: 60_000,
  segmentMinMs: 1000,
  videoSegments: 60,
  videoSide: 4096,
} as const;

export const FILE_BYTES_LIMIT = LIMITS.fileMegabytes * 1024 * 1024;
