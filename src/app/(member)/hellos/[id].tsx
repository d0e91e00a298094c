import { idParamsSchema } from '@charmade/contract/primitives';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import HelloLoader from '@/components/hellos/hello-loader';

export default function HelloScreen(): ReactNode {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <HelloLoader key={params.id} helloId={params.id} /> : <Redirect href="/" />;
}
