export type ChatRoutes = {
  ChatRoom: { conversationId: string };
  Letters: undefined;
};
