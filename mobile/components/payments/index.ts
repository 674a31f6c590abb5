export { PaymentCard } from './PaymentCard';
export { RefusalNotice } from './RefusalNotice';
export { UnfinishedPayment } from './UnfinishedPayment';
