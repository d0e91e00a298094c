import { type City, MAX_CITY_QUERY_LENGTH } from '@charmade/contract/cities';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import CityResults from '@/components/profile/city-results';
import AppText from '@/components/ui/app-text';
import TextField from '@/components/ui/text-field';

const MIN_QUERY_LENGTH = 2;

export default function CitySearch({
  errorMessage,
  onSelect,
}: {
  errorMessage?: string;
  onSelect: (city: City) => void;
}): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(city);
  }

  return (
    <>
      <TextField
        label="City"
        isLabelHidden
        placeholder="Search for your town or city"
        hint={hasQuery ? undefined : 'A bigger town nearby will do. We never ask for your exact location.'}
        value={text}
        errorMessage={errorMessage}
        maxLength={MAX_CITY_QUERY_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
      />
      {hasQuery && <CityResults query={query} onSelect={selectCity} />}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        Place names from GeoNames.org (CC BY 4.0)
      </AppText>
    </>
  );
}
