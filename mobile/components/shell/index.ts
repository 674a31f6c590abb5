export { OfflineNotice } from './OfflineNotice';
export { PagedList } from './PagedList';
export { PersonAvatar } from './PersonAvatar';
export { TabHeader } from './TabHeader';
