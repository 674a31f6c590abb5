import { fireEvent, screen } from '@testing-library/react-native';
import { routes, type Circle } from '@zagaye/contract';
import { Dimensions } from 'react-native';
import { createPhone, pass, renderScreen } from '../../support/app';
import { aCircle, NOW } from './samples';

beforeEach(() => {
  jest.setSystemTime(NOW);
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
});

export const button = (name: string | RegExp) => screen.queryByRole('button', { name });

export async function tap(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await pass();
}

export async function openCircle(
  details: Partial<Circle> = {},
  change?: (circle: Circle) => unknown,
) {
  const phone = createPhone();
  const circle = aCircle(phone.user, details);
  change?.(circle);
  phone.api.reply(routes.getCircle, circle);
  const { navigation } = await renderScreen(phone, 'CircleDetail', { circleId: circle.id });
  return { phone, circle, navigation };
}
