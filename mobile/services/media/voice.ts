import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';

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

/** Configures the audio session. Other apps' audio pauses, so that it is not recorded. */
export const setAudioMode = (mode: 'recording' | 'playback') =>
  setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });

/**
 * Returns whether the permission is granted, and requests it only if it is not. On Android a
 * redundant request can still pause the activity, which interrupts hold-to-record.
 */
export const ensureMicrophonePermission = async () =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;
