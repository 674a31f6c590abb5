import type { Person } from '@zagaye/contract';

/** The selection after a tap on one of the picker's checkboxes. */
export const togglePerson = (selected: Person[], person: Person) =>
  selected.some(({ id }) => id === person.id)
    ? selected.filter(({ id }) => id !== person.id)
    : [...selected, person];
