const MEGABYTE = 1024 * 1024;

/** Sizes past which the answer is a quick refusal. Text is counted as people count it. */
export const LIMITS = {
  bodyBytes: 100 * 1024,
  messageCharacters: 4_000,
  noteCharacters: 140,
  nameCharacters: 60,
  uploadBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  photoEdgePixels: 1_600,
  voiceNoteSeconds: 300,
  groupMembers: 256,
  roomMembers: 10_000,
  orderLines: 50,
  contactsPerRequest: 2_000,
  contactsPerDay: 10_000,
  newRecipientsPerDay: 50,
  pageRows: 100,
} as const;
