import { lagosDay } from '@zagaye/contract';
import { useNow } from '../useNow';

/** Cells turn due and late at midnight in Lagos, so the day is all that a circle's screens need. */
export const useToday = () => lagosDay(useNow());
