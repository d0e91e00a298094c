import { idParamsSchema } from '@charmade/contract/primitives';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import ConversationLoader from '@/components/conversations/conversation-loader';

export default function ConversationScreen(): ReactNode {
  // A link can hold any text, and the id becomes part of request paths.
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <ConversationLoader key={params.id} conversationId={params.id} /> : <Redirect href="/chats" />;
}
