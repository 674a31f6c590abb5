import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from '../../support/app';

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}
