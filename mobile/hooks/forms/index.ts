export { useDiscardGuard } from './useDiscardGuard';
export { useSearch } from './useSearch';
