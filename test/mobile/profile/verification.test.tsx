import { fireEvent, screen } from '@testing-library/react-native';
import { routes, type Verification } from '@zagaye/contract';
import {
  aNotice,
  aUser,
  createPhone,
  pressButton,
  renderScreen,
  typeText,
} from '../../support/app';

const NONE: Verification = {
  status: 'none',
  tier: 0,
  legalName: null,
  bvnLastFour: null,
  ninLastFour: null,
  problem: null,
};
const TIER_1: Verification = {
  ...NONE,
  status: 'verified',
  tier: 1,
  legalName: 'ADAEZE N. OBI',
  bvnLastFour: '6789',
};

async function openAt(verification: Verification) {
  const phone = createPhone(aUser({ tier: verification.tier }));
  phone.api.reply(routes.getVerification, verification);
  await renderScreen(phone, 'Verification');
  return phone;
}

const pickBirthday = () =>
  fireEvent(screen.getByLabelText('Date of birth'), 'change', '1990-04-12');

test('each slip is named beside its field, and nothing is sent', async () => {
  const phone = await openAt(NONE);
  await typeText('BVN', '0012345678');
  await typeText('NIN (optional)', '98');
  await pressButton('Verify');
  for (const message of ['A BVN has 11 digits', 'A NIN has 11 digits', 'Enter a real date']) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(phone.api.callsTo(routes.verifyIdentity)).toEqual([]);
});

test('a pasted BVN is sent clean, shows its result, and is not kept on the device', async () => {
  const phone = await openAt(NONE);
  phone.api.reply(routes.verifyIdentity, { status: 'verified', tier: 1 });
  phone.api.reply(routes.getVerification, TIER_1);
  pickBirthday();
  await typeText('BVN', '\u202a0012 345 6789\u202c');
  await pressButton('Verify');

  expect(phone.api.callsTo(routes.verifyIdentity)).toEqual([
    { bvn: '00123456789', dateOfBirth: '1990-04-12' },
  ]);
  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  expect(screen.getByText('ADAEZE N. OBI')).toBeOnTheScreen();
  expect((await phone.storedValues()).join()).not.toContain('00123456789');
});

test('when only the NIN is refused, the form shows tier 1 and keeps the NIN to mend', async () => {
  const phone = await openAt(NONE);
  const message = 'That NIN and your BVN are not the same person.';
  phone.api.refuse(routes.verifyIdentity, { code: 'identity_mismatch', message, field: 'nin' });
  phone.api.reply(routes.getVerification, { ...TIER_1, status: 'failed', problem: message });
  pickBirthday();
  await typeText('BVN', '00123456789');
  await typeText('NIN (optional)', '09876543210');
  await pressButton('Verify');

  expect(await screen.findByText('Ends in 6789')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('NIN')).toHaveDisplayValue('09876543210');
});

test('a pending check that fails brings the form back with the reason', async () => {
  const phone = await openAt({ ...NONE, status: 'pending' });
  expect(screen.getByText('We’re checking your details')).toBeOnTheScreen();

  phone.api.reply(routes.getVerification, { ...NONE, status: 'failed', problem: 'No match.' });
  await phone.receive('notice:new', aNotice({ link: 'verification' }));
  expect(await screen.findByText('No match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('BVN')).toBeOnTheScreen();
});
