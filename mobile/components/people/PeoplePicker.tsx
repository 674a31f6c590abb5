import { formatPhone, parseNigerianMobile, type Person } from '@zagaye/contract';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PermissionNotice } from '@/components/shared';
import { PersonAvatar } from '@/components/shell';
import {
  Banner,
  IconDisc,
  InsideGutter,
  ListRow,
  SearchField,
  SectionLabel,
  Spinner,
  Stack,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks';
import { useContacts } from '@/hooks/chats/useContacts';
import { selectChats } from '@/store/chats/slice';
import { useAppSelector } from '@/store/hooks';
import { useStyles, type Theme } from '@/theme';
import { isReachable, nameMatches } from '@/utils/chats';
import { TypedNumber } from './TypedNumber';

const ROWS_SHOWN = 40;
const WHOLE_NUMBER_DIGITS = 11;

interface PeoplePickerProps {
  /** Makes each row a checkbox. Leave it out where one tap chooses. */
  selected?: Person[];
  /** Also called for someone already selected, who should then be dropped. */
  onPick: (person: Person) => void;
  /** People who can't be chosen. The user herself never can. */
  excludeIds?: string[];
  /** Stands under the search field until something is typed. */
  children?: ReactNode;
}

interface Candidate {
  person: Person;
  phone?: string;
  savedName?: string;
}

/** People from the user's chats and contacts, or anyone by number. It fits any Screen or Sheet. */
export function PeoplePicker({ selected, onPick, excludeIds = [], children }: PeoplePickerProps) {
  const styles = useStyles(createStyles);
  const padded = use(InsideGutter);
  const me = useMe();
  const chats = useAppSelector(selectChats);
  const contacts = useContacts();
  const [typed, setTyped] = useState('');

  const digits = typed.replace(/\D/g, '').replace(/^(00)?2340?/, '0');
  const number = parseNigerianMobile(typed);
  const isNumber = number !== null || digits.length >= WHOLE_NUMBER_DIGITS;

  const row = ({ person, phone, savedName }: Candidate) => (
    <ListRow
      key={person.id}
      title={person.displayName}
      subtitle={[savedName !== person.displayName && savedName, phone && formatPhone(phone)]
        .filter(Boolean)
        .join(' · ')}
      leading={<PersonAvatar person={person} />}
      checked={selected?.some(({ id }) => id === person.id)}
      onPress={() => {
        onPick(person);
        if (selected) setTyped('');
      }}
    />
  );

  const peers = chats.flatMap((chat) =>
    chat.peer && isReachable(chat) ? [{ person: chat.peer }] : [],
  );
  const isAmong = (list: Candidate[], { id }: Person) =>
    list.some(({ person }) => person.id === id);
  const fits = ({ person, phone = '', savedName = '' }: Candidate) =>
    person.id !== me.id &&
    !excludeIds.includes(person.id) &&
    (nameMatches(`${person.displayName} ${savedName}`, typed) ||
      (digits !== '' && phone.replace('+234', '0').includes(digits)));

  const inChats = peers.filter(fits);
  const byNumber = (selected ?? []).filter(
    (person) => !isAmong(peers, person) && !isAmong(contacts.matches, person),
  );
  const sections = Object.entries<Candidate[]>({
    'Added by number': byNumber.map((person) => ({ person })).filter(fits),
    'Your chats': inChats,
    'Contacts on Zagaye': contacts.matches.filter(
      (match) => fits(match) && !isAmong(inChats, match.person),
    ),
  }).filter(([, people]) => people.length > 0);

  return (
    <InsideGutter value>
      <Stack gap="sm" style={[styles.picker, padded && styles.bleed]}>
        <Stack style={styles.gutter}>
          <SearchField label="Name or phone number" value={typed} onChangeText={setTyped} />
        </Stack>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.gutter}>
          {typed === '' && children}
          {isNumber ? (
            <TypedNumber phone={number} excludeIds={excludeIds}>
              {(person, phone) => row({ person, phone })}
            </TypedNumber>
          ) : (
            <Stack gap="sm">
              {contacts.access === 'unasked' && (
                <ListRow
                  title="Find your contacts"
                  subtitle="See which of them use Zagaye"
                  leading={<IconDisc icon="book-outline" />}
                  onPress={contacts.ask}
                />
              )}
              {sections.map(([label, people]) => (
                <Stack key={label}>
                  <SectionLabel label={label} />
                  {people.slice(0, ROWS_SHOWN).map(row)}
                  {people.length > ROWS_SHOWN && (
                    <Text variant="footnote" tone="secondary">
                      Type a name to find the other {people.length - ROWS_SHOWN}.
                    </Text>
                  )}
                </Stack>
              ))}
              {contacts.busy && <Spinner label="Checking your contacts" />}
              {sections.length === 0 && !contacts.busy && (
                <Text variant="subhead" tone="secondary" align="center" style={styles.hint}>
                  Type a whole phone number to find anyone on Zagaye.
                </Text>
              )}
              {contacts.problem && (
                <Banner
                  tone="due"
                  title="We couldn’t check your contacts"
                  message={contacts.problem}
                />
              )}
              {contacts.access === 'denied' && <PermissionNotice permission="contacts" />}
            </Stack>
          )}
        </ScrollView>
      </Stack>
    </InsideGutter>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    picker: { flexShrink: 1 },
    bleed: { marginHorizontal: -spacing.lg },
    gutter: { paddingHorizontal: spacing.lg },
    hint: { padding: spacing.xl },
  });
