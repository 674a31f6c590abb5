export type ChatsParams = {
  Conversation: { conversationId: string };
};
