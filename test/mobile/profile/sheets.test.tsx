import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS, routes } from '@zagaye/contract';
import { PinSheet, ReportSheet } from '@/components/profile';
import { createPhone, enterPin, pass, pressButton, renderPart, typeText } from '../../support/app';

test('the PIN sheet shows the tries left, then the lock until it ends', async () => {
  const until = new Date(Date.now() + 30 * MINUTE_MS).toISOString();
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce({ code: 'wrong_pin', message: 'Wrong PIN. 1 try left.' })
    .mockRejectedValueOnce({ code: 'pin_locked', message: 'Locked.', until });
  await renderPart(
    createPhone(),
    <PinSheet visible title="Refund" onSubmit={onSubmit} onClose={jest.fn()} />,
  );

  await enterPin('0000');
  expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  await enterPin('0001');
  await pass(29 * MINUTE_MS);
  expect(screen.getByText(/locked until/)).toBeOnTheScreen();
  await enterPin('0002');

  await pass(2 * MINUTE_MS);
  expect(screen.queryByText(/locked/i)).toBeNull();
  await enterPin('2580');
  expect(onSubmit.mock.calls).toEqual([['0000'], ['0001'], ['2580']]);
});

test('a report needs a reason, and keeps its details when it fails to send', async () => {
  const phone = createPhone();
  const subject = { kind: 'shop', id: randomUUID() } as const;
  const onClose = jest.fn();
  phone.api.reply(routes.report);
  await renderPart(phone, <ReportSheet subject={subject} onClose={onClose} />);
  await pressButton('Send report');
  expect(screen.getByText('Choose what is wrong')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Scam or fraud' }));
  await typeText('Details (optional)', 'Never delivered');
  await phone.setOnline(false);
  await pressButton('Send report');
  expect(onClose).not.toHaveBeenCalled();

  await phone.setOnline(true);
  await pressButton('Try again');
  expect(phone.api.callsTo(routes.report)).toEqual([
    { subject, reason: 'scam', details: 'Never delivered' },
  ]);
  expect(onClose).toHaveBeenCalled();
});

describe('closing a report', () => {
  async function closeReport(details: string) {
    const onClose = jest.fn();
    const subject = { kind: 'shop', id: randomUUID() } as const;
    await renderPart(createPhone(), <ReportSheet subject={subject} onClose={onClose} />);
    await typeText('Details (optional)', details);
    await pressButton('Close');
    return onClose;
  }

  test('needs no confirmation when no details were typed', async () => {
    expect(await closeReport('')).toHaveBeenCalled();
  });

  test('keeps typed details after "Keep editing"', async () => {
    const onClose = await closeReport('Never delivered');
    await pressButton('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Never delivered');
  });

  test('closes after "Discard"', async () => {
    const onClose = await closeReport('Never delivered');
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalled();
  });
});
