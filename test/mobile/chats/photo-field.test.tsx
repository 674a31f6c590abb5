import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { useState } from 'react';
import { PhotoField } from '@/components/media';
import { noAnswer } from '@/services/api/failure';
import { createPhone, pass, renderPart } from '../../support/app';

const mockResize = jest.fn();
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [
      { uri: 'tall.heic', width: 3000, height: 4000 },
      { uri: 'small.png', width: 800, height: 600 },
    ],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

function Form({ onChange, ...field }) {
  const [urls, setUrls] = useState([]);
  const change = (next) => [setUrls, onChange].forEach((tell) => tell(next));
  return <PhotoField {...field} label="Photos" max={2} urls={urls} onChange={change} />;
}

async function press(text) {
  fireEvent.press(screen.getByText(text));
  for (let step = 0; step < 3; step++) await pass();
}

test('photos are shrunk to JPEG and uploaded, and one that fails can be retried', async () => {
  const phone = createPhone();
  const [small, tall] = [`/media/${randomUUID()}`, `/media/${randomUUID()}`];
  const upload = jest
    .fn()
    .mockRejectedValueOnce(noAnswer('timeout'))
    .mockResolvedValueOnce({ url: small })
    .mockResolvedValueOnce({ url: tall });
  const [onChange, onBusyChange] = [jest.fn(), jest.fn()];
  phone.api.reply(routes.uploadMedia, () => upload());
  await renderPart(phone, <Form onChange={onChange} onBusyChange={onBusyChange} />);

  await press('Add photo');
  await press('Choose from gallery');
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(onChange).toHaveBeenLastCalledWith([small]);

  await press('Retry');
  expect(onChange).toHaveBeenLastCalledWith([small, tall]);
  expect(onBusyChange.mock.calls.flat()).toEqual([false, true, false]);
  expect(mockResize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect(phone.api.callsTo(routes.uploadMedia)[0].uri).toBe('tall.heic.jpeg');
  expect(screen.queryByText('Add photo')).toBeNull();

  fireEvent.press(screen.getByLabelText('Remove photo 1'));
  expect(onChange).toHaveBeenLastCalledWith([tall]);
});

test('an upload in flight shows its progress', async () => {
  const phone = createPhone();
  jest.spyOn(phone.api, 'upload').mockImplementation((_route, _file, onProgress) => {
    onProgress(0.42);
    return new Promise(() => {});
  });
  await renderPart(phone, <Form onChange={jest.fn()} />);

  await press('Add photo');
  await press('Choose from gallery');

  expect(screen.getByText('42%')).toBeOnTheScreen();
});
