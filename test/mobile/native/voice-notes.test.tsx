import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pass, pressButton, renderApp, setAppState } from '../../support/app';
import {
  getRecordingPermissionsAsync,
  player,
  recorder,
  requestRecordingPermissionsAsync,
} from '../chats/audio-mock';
import { aChat, endingWith, phoneWith } from '../chats/samples';

jest.mock('expo-audio', () => jest.requireActual('../chats/audio-mock'));

async function openChat(chat = aChat()) {
  const phone = phoneWith(chat);
  await renderApp(phone, `chats/${chat.id}`);
  await phone.receive('chat:ready');
}

async function recordForThreeSeconds() {
  await openChat();
  await pressButton('Record a voice note');
  await pass(3_000);
  recorder.stop.mockClear();
}

test('a granted microphone permission is not requested again', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });
  requestRecordingPermissionsAsync.mockClear();

  await recordForThreeSeconds();

  expect(screen.getByText('Recording')).toBeOnTheScreen();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('recording stops on entering the background, without waiting for a timer', async () => {
  await recordForThreeSeconds();
  jest.clearAllTimers();

  await setAppState('background');

  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
});

test('a recording that the system stops keeps its duration', async () => {
  await recordForThreeSeconds();

  recorder.getStatus.mockReturnValueOnce({ isRecording: false, durationMillis: 0 });
  await pass(200);

  expect(screen.getByText('Recording stopped')).toBeOnTheScreen();
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('playback that cannot activate the audio session shows an error and keeps the chat', async () => {
  const voiceNote = {
    kind: 'voice',
    body: null,
    mediaUrl: `/media/${randomUUID()}`,
    durationSec: 4,
  };
  await openChat(endingWith(aChat(), 1, voiceNote));
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  await pressButton('Play voice note');

  expect(screen.getByText(/Another app or a call is using the speaker/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Play voice note')).toBeOnTheScreen();
});
