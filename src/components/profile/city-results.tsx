import type { City } from '@charmade/contract/cities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import CityRow from '@/components/profile/city-row';
import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import RowGroup from '@/components/ui/row-group';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useCitySearch } from '@/hooks/use-city-search';
import { getErrorMessage } from '@/lib/request-error';
import { radii } from '@/theme/tokens';

export default function CityResults({ query, onSelect }: { query: string; onSelect: (city: City) => void }): ReactNode {
  const { data: cities, error, isFetching, refetch } = useCitySearch(query);

  if (error) {
    return (
      <>
        <ErrorText message={getErrorMessage(error)} />
        <PillButton label="Retry" variant="outlined" isCompact isLoading={isFetching} onPress={refetch} />
      </>
    );
  }
  if (!cities) return <SkeletonBlock style={styles.skeleton} />;
  if (cities.length === 0) {
    return <AppText role="status">We couldn&apos;t find that one. Check the spelling, or try a town nearby.</AppText>;
  }
  return (
    <RowGroup>
      {cities.map((city) => (
        <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 134, borderRadius: radii.tile } });
