import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from './phone';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export async function enterPin(pin: string) {
  for (const name of pin) fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}
