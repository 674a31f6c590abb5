import { parseNigerianMobile } from '@zagaye/contract';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from './types';

export const askForContacts = async () => void (await requestPermissionsAsync());

export async function readAddressBook(): Promise<AddressBook> {
  const { granted, status } = await getPermissionsAsync();
  if (!granted) return { access: status === 'undetermined' ? 'unasked' : 'denied' };

  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  const names = new Map<string, string>();
  for (const { fullName, phones } of contacts) {
    for (const { number } of phones ?? []) {
      const mobile = parseNigerianMobile(number ?? '');
      if (mobile) names.set(mobile, fullName ?? '');
    }
  }
  return { access: 'granted', names };
}
