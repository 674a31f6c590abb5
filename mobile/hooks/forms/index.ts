export { useDiscardGuard, useGuardedClose } from './useDiscardGuard';
export { useSearch } from './useSearch';
