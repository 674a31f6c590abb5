import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { PeoplePicker } from '@/components/people';
import { createPhone, onePage, pass, renderPart } from '../../support/app';
import { aPerson } from './samples';

const mockAccess = {};
jest.mock('expo-contacts', () => ({
  ContactField: {},
  getPermissionsAsync: async () => ({
    status: mockAccess.status,
    granted: mockAccess.status === 'granted',
  }),
  requestPermissionsAsync: async () => (mockAccess.status = mockAccess.answer),
  Contact: {
    getAllDetails: async () => [
      {
        fullName: 'Mama Kemi',
        phones: [{ number: '0803 555 0102' }, { number: '+234 803 555 0102' }],
      },
      { fullName: 'Balance', phones: [{ number: '*556#' }, {}] },
    ],
  },
}));

async function askForContacts(answer) {
  Object.assign(mockAccess, { status: 'undetermined', answer });
  const phone = createPhone();
  const kemi = aPerson();
  const onPick = jest.fn();
  phone.api.reply(routes.matchContacts, onePage({ phone: '+2348035550102', person: kemi }));
  await renderPart(phone, <PeoplePicker onPick={onPick} />);
  fireEvent.press(screen.getByText('Find your contacts'));
  await pass();
  await pass();
  return { phone, kemi, onPick };
}

test('contacts who use the app are listed, and only their numbers leave the phone, once', async () => {
  const { phone, kemi, onPick } = await askForContacts('granted');
  await phone.setOnline(false);
  await phone.setOnline(true);

  fireEvent.press(screen.getByText('Mama Kemi · 0803 555 0102'));
  expect(onPick).toHaveBeenCalledWith(kemi);
  expect(phone.api.callsTo(routes.matchContacts)).toEqual([{ phones: ['+2348035550102'] }]);
});

test('without contacts access it says why, and a typed number still finds the person', async () => {
  const { phone, kemi, onPick } = await askForContacts('denied');
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Name or phone number'), text);
  expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();

  type('+44 7700 900123');
  expect(screen.getByText('A Nigerian number is needed')).toBeOnTheScreen();

  phone.api.refuse(routes.lookUpNumber, { code: 'not_found', message: 'Not on Zagaye yet.' });
  type('0803 555 0199');
  expect(await screen.findByText('Not on Zagaye yet.')).toBeOnTheScreen();

  phone.api.reply(routes.lookUpNumber, kemi);
  type('803-555-0102');
  fireEvent.press(await screen.findByText('Kemi Sanni'));
  expect(onPick).toHaveBeenCalledWith(kemi);
});
