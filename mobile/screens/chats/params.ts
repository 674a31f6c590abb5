export type ChatsParams = {
  Conversation: { conversationId: string };
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  BlockedPeople: undefined;
};
