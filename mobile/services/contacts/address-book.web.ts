import type { AddressBook } from './types';

/** A browser has no address book to read. */
export const readAddressBook = async (): Promise<AddressBook> => ({ access: 'unavailable' });

export const askForContacts = async () => {};
