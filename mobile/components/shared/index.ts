export { ActionGroup, ActionRow } from './ActionRow';
export { ActionSheet } from './ActionSheet';
export { useConfirm } from './Confirm';
export { KitProvider } from './KitProvider';
export { PermissionNotice } from './PermissionNotice';
export { Sheet } from './Sheet';
