export { PinSheet } from './PinSheet';
export { ReportSheet } from './ReportSheet';
