import type { City } from '@charmade/contract/cities';
import type { ReactNode } from 'react';

import ActionRow from '@/components/ui/action-row';
import { formatCityArea } from '@/lib/profile-text';

export default function CityRow({
  city,
  onPress,
  children,
}: {
  city: City;
  onPress: () => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <ActionRow icon="map-marker-outline" title={city.name} description={formatCityArea(city)} onPress={onPress}>
      {children}
    </ActionRow>
  );
}
