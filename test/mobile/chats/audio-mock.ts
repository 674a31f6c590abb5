let startedAt = 0;

/** Stands in for expo-audio, whose recorder here counts the fake clock. */
export const recorder = {
  uri: 'file:///cache/note.m4a',
  prepareToRecordAsync: async () => {},
  record: () => void (startedAt = Date.now()),
  getStatus: () => ({ durationMillis: Date.now() - startedAt }),
  stop: jest.fn(async () => {}),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = async () => {};
export const useAudioRecorder = () => recorder;
