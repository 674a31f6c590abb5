export { useAttempt } from './useAttempt';
export { useEditor } from './useEditor';
export { useShareLink } from './useShareLink';
