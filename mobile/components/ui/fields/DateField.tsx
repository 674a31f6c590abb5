import type { DateFieldProps } from './date-values';
import { DateInput } from './DateInput';

/** A calendar day, held as YYYY-MM-DD. */
export function DateField(props: DateFieldProps) {
  return <DateInput mode="date" {...props} />;
}

/** A moment, picked in Nigerian time and held as an ISO string in UTC. */
export function DateTimeField(props: DateFieldProps) {
  return <DateInput mode="datetime" {...props} />;
}
