import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import type { FieldProps } from './Field';

/** Dates are picked on Nigeria's clock, wherever the phone believes it is. */
export const PICKER_ZONE = 'Africa/Lagos';

const inZone = { in: tz(PICKER_ZONE) };

export type DateMode = 'date' | 'datetime';

export interface DateFieldProps extends FieldProps {
  /** Empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest that the picker offers, in the same form as the value. */
  min?: string;
  /** The latest that the picker offers. */
  max?: string;
}

export interface DateInputProps extends DateFieldProps {
  mode: DateMode;
}

export function toInstant(text: string): Date {
  return new Date(parseISO(text, inZone).getTime());
}

export function formatInZone(instant: Date, pattern: string): string {
  return format(instant, pattern, inZone);
}

export function toValue(instant: Date, mode: DateMode): string {
  return mode === 'date' ? formatInZone(instant, 'yyyy-MM-dd') : instant.toISOString();
}
