export { useAppNavigation } from './useAppNavigation';
export { useMe } from './useMe';
export { useMediaSource, useThumbnailSource } from './useMediaSource';
export { useNow } from './useNow';
export { useOnline } from './useOnline';
export { usePagedItems } from './usePagedItems';
export { useRefresh } from './useRefresh';
