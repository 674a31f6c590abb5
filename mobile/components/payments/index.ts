export { PaymentCard } from './PaymentCard';
export { RefusalNotice } from './RefusalNotice';
