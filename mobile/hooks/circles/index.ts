export { useCancelCircle, useLeaveCircle, useShareCircle } from './useCircleActions';
export { useToday } from './useToday';
export { useTightFit } from './useTightFit';
