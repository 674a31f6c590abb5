let startedAt = 0;

/** Stands in for expo-audio, whose recorder here counts the fake clock. */
export const recorder = {
  uri: 'file:///cache/note.m4a',
  prepareToRecordAsync: async () => {},
  record: () => void (startedAt = Date.now()),
  getStatus: jest.fn(() => ({ isRecording: true, durationMillis: Date.now() - startedAt })),
  stop: jest.fn(async () => {}),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = async () => {};
export const useAudioRecorder = () => recorder;

export const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn() };
const playerStatus = { currentTime: 0 };
export const useAudioPlayer = () => player;
export const useAudioPlayerStatus = () => playerStatus;
