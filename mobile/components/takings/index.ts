export { PeriodPicker } from './PeriodPicker';
export { periodAround } from './periods';
export { TakingsReport } from './TakingsReport';
export { TodayCard } from './TodayCard';
