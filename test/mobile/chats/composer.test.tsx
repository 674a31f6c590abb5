import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { openSettings } from 'expo-linking';
import { noAnswer } from '@/services/api/failure';
import { pass, renderApp } from '../../support/app';
import { recorder, requestRecordingPermissionsAsync } from './audio-mock';
import { aChat, aMessage, phoneWith } from './samples';

jest.mock('expo-audio', () => jest.requireActual('./audio-mock'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const mockFiles = new Map();
jest.mock('@/services/offline/kept-files', () => ({
  keepFile: async (name, uri) => void mockFiles.set(name, uri),
  keptFileUri: async (name) => mockFiles.get(name) ?? null,
  dropKeptFile: async (name) => void mockFiles.delete(name),
}));

async function openChat() {
  const chat = aChat();
  const phone = phoneWith(chat);
  let seq = 0;
  const accept = (sent) => ({
    message: aMessage(chat, ++seq, { ...sent, senderId: phone.user.id, sender: phone.user }),
  });
  phone.socket.acknowledgeWith(accept);
  phone.api.reply(routes.uploadMedia, { url: `/media/${randomUUID()}` });
  await renderApp(phone, `chats/${chat.id}`);
  return { phone, chat, accept };
}

async function press(label, event = 'press') {
  fireEvent(screen.getByLabelText(label), event);
  await pass();
}

async function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await press('Send message');
}

test('a message that is too long is explained, and outlives a restart as a draft', async () => {
  const { phone, chat } = await openChat();
  await send('a'.repeat(4_001));
  expect(screen.getByText('A message can have 4,000 characters at most')).toBeOnTheScreen();
  await pass(2_000);

  await renderApp(phone, `chats/${chat.id}`);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4_001));
  expect(phone.socket.sent).toEqual([]);
});

test('a message that the server keeps failing on is given up, and the next one goes', async () => {
  const { phone, accept } = await openChat();
  const error = { code: 'server_error', message: 'Something went wrong.' };
  phone.socket.acknowledgeWith((sent) => (sent.body === 'First' ? { error } : accept(sent)));
  await send('First');
  await send('Second');
  expect(screen.getAllByLabelText('Queued')).toHaveLength(2);

  await pass(20_000);
  expect(screen.getByText('Not sent. Something went wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.queryByText('First')).toBeNull();
});

test('recording stops at 5 minutes, and a re-send uploads the note only once', async () => {
  const { phone, accept } = await openChat();
  phone.socket.acknowledgeWith(jest.fn(accept).mockRejectedValueOnce(noAnswer('timeout')));
  recorder.stop.mockClear();

  await press('Record a voice note', 'pressIn');
  await pass(310_000);
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('5:00')).toBeOnTheScreen();
  expect(phone.socket.sent).toEqual([]);

  await press('Send voice note');
  await pass(2_000);
  const [first] = phone.socket.sent;
  expect(first).toMatchObject({ kind: 'voice', durationSec: 300 });
  expect(phone.socket.sent).toEqual([first, first]);
  expect(phone.api.callsTo(routes.uploadMedia)).toHaveLength(1);
  expect(mockFiles.size).toBe(0);
});

test('a discarded recording is not sent, and one whose file has gone fails with the reason', async () => {
  const { phone } = await openChat();
  await phone.setOnline(false);
  for (const ending of ['Discard recording', 'Send voice note']) {
    await press('Record a voice note');
    await pass(3_000);
    await press(ending);
  }
  mockFiles.clear();
  await phone.setOnline(true);

  expect(screen.getByText('Not sent. The file is no longer on this phone.')).toBeOnTheScreen();
  expect(phone.socket.sent).toEqual([]);
});

test.each([
  ['Take a photo', 'Camera access is off'],
  ['Record a voice note', 'Microphone access is off'],
])('"%s" without permission is explained, with a link to settings', async (label, title) => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await openChat();
  await press(label);
  expect(screen.getByText(title)).toBeOnTheScreen();

  jest.mocked(openSettings).mockClear();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
