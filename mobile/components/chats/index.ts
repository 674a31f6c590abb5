export { AddMembersSheet } from './AddMembersSheet';
export { ChatAvatar } from './ChatAvatar';
export { ChatRow } from './ChatRow';
export { ClosedNotice } from './ClosedNotice';
export { Composer } from './Composer';
export { ConversationHeader } from './ConversationHeader';
export { MessageList } from './MessageList';
export { WithChat } from './WithChat';
