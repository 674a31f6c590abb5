export { CircleDetail } from './CircleDetail';
export { MemberPickerSheet } from './editor/MemberPickerSheet';
export { PayoutOrder } from './editor/PayoutOrder';
export { PotPreview } from './editor/PotPreview';
export { useCircleForm } from './editor/useCircleForm';
export { CapWarning } from './forming/CapWarning';
export { CircleCard } from './list/CircleCard';
export { InvitationCard } from './list/InvitationCard';
