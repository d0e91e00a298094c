import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useHomePath } from '@/hooks/use-home-path';

export default function NotFoundScreen(): ReactNode {
  return <Redirect href={useHomePath()} />;
}
