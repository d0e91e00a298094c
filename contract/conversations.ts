export const conversationServerEvents = {};
