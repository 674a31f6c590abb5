import { RecordingPresets, setAudioModeAsync, type RecordingOptions } from 'expo-audio';

// Speech is clear at this rate, and a minute of it costs 240 KB.
const BITS_PER_SECOND = 32_000;

/** AAC in M4A on both phones. The low preset would give Android 3GP, which iOS can't play. */
export const VOICE_RECORDING: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  web: { mimeType: 'audio/webm', bitsPerSecond: BITS_PER_SECOND },
};

/** An iPhone that may record plays through its earpiece, so that is allowed only while needed. */
export const prepareAudioFor = (use: 'recording' | 'playing') =>
  setAudioModeAsync({ allowsRecording: use === 'recording', playsInSilentMode: true });
