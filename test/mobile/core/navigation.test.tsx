import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { createPhone, openUrl, renderApp, renderPart } from '../../support/app';
import { aChat, endingWith, phoneWith } from '../chats/samples';

test('a link to another chat does not carry over what was being typed', async () => {
  const [first, second] = ['From Kemi', 'From Tunde'].map((body) =>
    endingWith(aChat(), 1, { body }),
  );
  const phone = phoneWith(first, second);
  await renderApp(phone, `chats/${first.id}`);
  await phone.receive('chat:ready');
  fireEvent.changeText(screen.getByLabelText('Message'), 'For Kemi only');

  await openUrl(`zagaye://chats/${second.id}`);

  expect(screen.getByText('From Tunde')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a screen that fails to draw offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await renderPart(
    createPhone(),
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
