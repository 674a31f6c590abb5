import type { Person } from '@zagaye/contract';

interface PeoplePickerProps {
  selected: Person[];
  onPick: (person: Person) => void;
  excludeIds?: string[];
}

export function PeoplePicker(_props: PeoplePickerProps) {
  return null;
}
