import { after, lagosDay, startOfLagosDay } from '@zagaye/contract';
import type { FieldProps } from './Field';

type DateMode = 'date' | 'datetime';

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

/** What a clock in Nigeria shows at an instant, as YYYY-MM-DDTHH:mm, whatever the phone's zone. */
export function toWallClock(instant: Date): string {
  const day = lagosDay(instant);
  const sinceMidnight = new Date(instant.getTime() - startOfLagosDay(day).getTime());
  return day + sinceMidnight.toISOString().slice(10, 16);
}

export function fromWallClock(text: string): Date {
  const [day = '', time] = text.split('T');
  return after(startOfLagosDay(day), Date.parse(`1970-01-01T${time}Z`));
}

export function toInstant(value: string): Date {
  return value.includes('T') ? new Date(value) : startOfLagosDay(value);
}

export function toValue(instant: Date, mode: DateMode): string {
  return mode === 'date' ? lagosDay(instant) : instant.toISOString();
}
