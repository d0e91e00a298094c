import type { ReactNode } from 'react';

import GoldPaywall from '@/components/gold/gold-paywall';
import GoldSummary from '@/components/gold/gold-summary';
import AppText from '@/components/ui/app-text';
import FormScreen from '@/components/ui/form-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useAppServices } from '@/hooks/use-app-services';

export default function GoldScreen(): ReactNode {
  const { billing } = useAppServices();
  const header = <ScreenHeader title="Charmade Gold" hasBackButton />;
  if (billing) return <GoldPaywall billing={billing} header={header} />;

  return (
    <FormScreen header={header}>
      <GoldSummary />
      <AppText color="onSurfaceVariant" isCentered>
        Purchases are not available in this build.
      </AppText>
    </FormScreen>
  );
}
