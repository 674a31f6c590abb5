export { useOpenDirectChat } from './useOpenDirectChat';
