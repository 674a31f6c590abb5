export { CircleDetail } from './CircleDetail';
export { PayoutOrder } from './editor/PayoutOrder';
export { PotPreview } from './editor/PotPreview';
export { useCircleForm } from './editor/useCircleForm';
export { CircleCard } from './list/CircleCard';
export { InvitationCard } from './list/InvitationCard';
