import { LIMITS, VOICE_NOTE_TOO_LONG } from '@zagaye/contract';
import type { IFormat } from 'music-metadata';
import { Refusal } from '../platform/refusal';

// A recorder that is told to stop at the limit runs a moment over.
const GRACE_SECONDS = 1;

function contentTypeOf({ container = '', codec = '', hasVideo, trackInfo }: IFormat) {
  if (hasVideo || trackInfo.length !== 1) return undefined;
  if (codec === 'MPEG-4/AAC') return 'audio/mp4';
  if (container === 'EBML/webm' && codec === 'OPUS') return 'audio/webm';
  return undefined;
}

/** Accepts AAC in M4A, from phones, and Opus in WebM, from browsers. Undefined for the rest. */
export async function readVoiceNote(bytes: Buffer) {
  // An ES module. A static import makes tsx convert it to CommonJS, where it recognises no format.
  const { parseBuffer } = await import('music-metadata');
  const audio = await parseBuffer(bytes, undefined, { skipCovers: true }).catch(() => undefined);
  const contentType = audio && contentTypeOf(audio.format);
  if (!contentType) return undefined;

  // A browser may write its header before it knows the length. The message then gives it.
  const { duration = 0 } = audio.format;
  if (duration >= LIMITS.voiceNoteSeconds + GRACE_SECONDS) {
    throw new Refusal('too_large', `${VOICE_NOTE_TOO_LONG}.`);
  }
  const wholeSeconds = Math.min(Math.max(1, Math.round(duration)), LIMITS.voiceNoteSeconds);
  return {
    kind: 'voice',
    contentType,
    bytes,
    durationSec: duration > 0 ? wholeSeconds : null,
  } as const;
}
