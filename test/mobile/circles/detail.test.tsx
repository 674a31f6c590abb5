import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { Share } from 'react-native';
import { renderApp } from '../../support/app';
import { leaveUnpaid } from './samples';
import { button, openCircle, tap } from './steps';

const shows = (...texts) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

const recordOf = (circle, round) => ({
  releasedAt: '2026-12-31T10:00:00.000Z',
  payouts: [],
  contributions: circle.members.map(({ userId }) => ({
    circleId: circle.id,
    round,
    userId,
    paymentId: randomUUID(),
    state: 'paid',
    mark: null,
    paidAt: '2026-12-27T17:02:00.000Z',
    reference: '7k2m9qxd41fb0000',
  })),
});

describe('paying', () => {
  test('shows whose turn it is and what I owe, and one tap opens Payment Confirm', async () => {
    const { circle, navigation } = await openCircle();
    shows(
      'Bisi collects ₦240,000',
      '0 of 12 paid',
      'Your turn: 11 Jan',
      '₦20,000 for round 4, due today',
      'Late from Wed 6 Jan',
    );
    await tap('Pay my contribution');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PaymentConfirm',
      params: {
        request: { purpose: 'ajo_contribution', recipient: { circleId: circle.id, round: 4 } },
      },
    });
  });

  test('arrears come first, and name who receives them', async () => {
    const { navigation } = await openCircle({}, (circle) => leaveUnpaid(circle, 3, 5));
    shows('₦20,000 for round 3, 7 days late', 'Goes to Hauwa · you owe ₦40,000 in all');
    await tap('Pay my contribution');
    expect(navigation.getCurrentRoute().params.request.recipient.round).toBe(3);
  });

  test('is not offered again while my payment is with the bank', async () => {
    await openCircle({}, (circle) => (circle.rounds[3].marks[4] = 'processing'));
    shows(/is with the bank/);
    expect(button('Pay my contribution')).toBeNull();
  });

  test('offline, the grid opens from the cache with its age, and paying is off', async () => {
    const { phone, circle } = await openCircle();
    await phone.storedValues();
    await phone.setOnline(false);
    await renderApp(phone, `circles/${circle.id}`);
    shows('Bisi collects ₦240,000', /as of 10:00/);
    expect(button('Pay my contribution')).toBeDisabled();
  });
});

test('says so when the bank has refused a payout', async () => {
  await openCircle({}, (circle) => (circle.rounds[2].payout = 'delayed'));
  shows(/refused round 3's payout. The money is still in the pot/);
});

describe('after my round is released, the turn card', () => {
  const IN_ROUND_6 = { currentRound: 6, startDate: '2026-11-30' };

  test('shows the amount collected', async () => {
    await openCircle(IN_ROUND_6);
    shows('You collected ₦240,000');
  });

  test('shows the arrears owed to me', async () => {
    await openCircle(IN_ROUND_6, (circle) => leaveUnpaid(circle, 5, 2));
    shows('You are owed ₦20,000');
  });

  test('shows a declined payout as delayed', async () => {
    await openCircle(IN_ROUND_6, (circle) => (circle.rounds[4].payout = 'delayed'));
    shows('Your payout is delayed');
  });
});

describe('the sheets', () => {
  test('a cell has its time and reference for everyone, and a receipt for its payer', async () => {
    const { phone, circle, navigation } = await openCircle();
    const record = recordOf(circle, 3);
    phone.api.reply(routes.getCircleRound, record);
    await tap('Tunde, round 3: Paid');
    shows('27 Dec 2026, 18:02', '7K2M-9QXD-41FB-0000', 'Wed 30 Dec');
    expect(button('View receipt')).toBeNull();

    await tap('Close');
    await tap('You, round 3: Paid');
    await tap('View receipt');
    expect(navigation.getCurrentRoute().params).toEqual({
      paymentId: record.contributions[4].paymentId,
    });
  });

  test('a round says who is missing, reminds him, and shares its standing', async () => {
    const { phone, circle } = await openCircle({ memberCount: 5 }, (circle) =>
      leaveUnpaid(circle, 3, 2),
    );
    phone.api.reply(routes.getCircleRound, recordOf(circle, 3));
    phone.api.reply(routes.remindMember);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await tap('Round 3, 28 Dec');
    shows(
      'Released early by Tunde on 31 Dec',
      'Still owed to Hauwa',
      '7 days late · has collected',
    );
    await tap('Remind Chidi Eze');
    expect(phone.api.callsTo(routes.remindMember)).toEqual([
      { id: circle.id, userId: circle.members[1].userId },
    ]);
    expect(button('Reminded Chidi Eze')).toBeDisabled();

    await tap('Share as text');
    expect(share.mock.calls[0][0].message).toContain(
      'Collector: Hauwa Bello\nPaid in: ₦80,000 of ₦100,000\nPaid out: ₦80,000\n\nNot paid (1)\n- Chidi Eze (late)\n\nPaid (4)',
    );
  });

  test('a name gives her record, whom she owes and who owes her', async () => {
    await openCircle({}, (circle) => {
      leaveUnpaid(circle, 3, 2);
      leaveUnpaid(circle, 2, 4);
    });
    await tap('Chidi Eze, turn 2');
    shows(
      '₦40,000',
      '₦220,000',
      '2 of 3 times',
      'Owes · ₦20,000',
      'Round 3 · 7 days late',
      'Is owed by · ₦20,000',
      'Round 2 · 14 days late',
    );
  });
});

describe('releasing early', () => {
  const organisedByMe = (circle) => {
    circle.organiserId = circle.members[4].userId;
    circle.rounds[3].states.fill('paid', 2);
  };

  test.each([
    ['the organiser before the deadline', '2027-01-05', organisedByMe],
    ['another member after it', '2027-01-06', undefined],
  ])('is not offered to %s', async (_, day, change) => {
    jest.setSystemTime(new Date(day));
    await openCircle({}, change);
    await tap(/^Round 4,/);
    shows('Full pot');
    expect(button('Release early')).toBeNull();
  });

  test('shows the names and the shortfall, and takes the PIN', async () => {
    jest.setSystemTime(new Date('2027-01-06'));
    const { phone, circle } = await openCircle({}, organisedByMe);
    phone.api.reply(routes.releaseRound, { ...circle, currentRound: 5, version: 11 });
    await tap(/^Round 4,/);
    await tap('Release early');
    shows('Tunde, Chidi', '₦40,000', '₦200,000');

    for (const digit of '2580') await tap(new RegExp(`^${digit}$`));
    expect(phone.api.callsTo(routes.releaseRound)).toEqual([
      { id: circle.id, round: 4, pin: '2580' },
    ]);
    shows('You collect ₦240,000');
  });
});

describe('an invitation', () => {
  const invite = (details) =>
    openCircle(
      { state: 'forming', currentRound: 1, startDate: '2027-01-11', ...details },
      (circle) => (circle.members[4].accepted = false),
    );

  test('shows the terms, the risk and a pot above my cap', async () => {
    await invite({ amountKobo: naira(30_000) });
    shows(
      'Your turn: 5 of 12',
      'You collect ₦360,000',
      '₦30,000 weekly',
      /8 Feb 2027/,
      'Hauwa Bello',
      /Nobody guarantees a member who stops paying/,
      'This pot is above your ₦300,000 balance limit',
    );
  });

  test('above my per-payment limit offers verification instead of acceptance', async () => {
    await invite({ amountKobo: naira(50_001) });
    shows('Verify to join', 'Your limit is ₦50,000 a payment.');
    expect(button('Accept and join')).toBeNull();
  });

  test('at exactly my per-payment limit can be accepted', async () => {
    await invite({ amountKobo: naira(50_000) });
    expect(button('Accept and join')).toBeEnabled();
  });

  test('with a past start date warns that the dates will move', async () => {
    await invite({ startDate: '2027-01-03' });
    shows(/these dates will move/);
  });

  test('accepts the version on screen, and shows newer terms if it is refused', async () => {
    const { phone, circle } = await invite();
    phone.api.refuse(routes.acceptCircle, { code: 'wrong_state', message: 'Read them again.' });
    phone.api.reply(routes.getCircle, { ...circle, termsVersion: 2, amountKobo: naira(21_000) });
    await tap('Accept and join');

    expect(phone.api.callsTo(routes.acceptCircle)).toEqual([{ id: circle.id, termsVersion: 1 }]);
    shows(/The terms have changed/, '₦21,000 weekly');
  });

  test('that was withdrawn shows nothing of the circle', async () => {
    const { phone, circle } = await invite();
    phone.api.refuse(routes.getCircle, { code: 'not_found', message: 'Not found.' });
    await phone.receive('circle:update', { circleId: circle.id, version: 11 });
    shows('You are not in this circle');
  });
});
