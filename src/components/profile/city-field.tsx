import type { City } from '@charmade/contract/cities';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import CityRow from '@/components/profile/city-row';
import CitySearch from '@/components/profile/city-search';
import AppText from '@/components/ui/app-text';
import BottomSheet from '@/components/ui/bottom-sheet';
import RoundIconButton from '@/components/ui/round-icon-button';
import RowGroup from '@/components/ui/row-group';
import { useProfileField } from '@/hooks/use-profile-field';
import { spacing } from '@/theme/tokens';

/** A search until a city is picked. After that it shows the city, and searches again in a sheet. */
export default function CityField(): ReactNode {
  const { value: city, errorMessage, setValue } = useProfileField('city');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const windowHeight = useWindowDimensions().height;

  function changeCity(newCity: City): void {
    setValue(newCity);
    setIsSheetOpen(false);
  }

  if (!city) return <CitySearch errorMessage={errorMessage} onSelect={setValue} />;
  return (
    <View>
      <RowGroup>
        <CityRow city={city} onPress={() => setIsSheetOpen(true)}>
          <AppText variant="titleSmall" color="primary">
            Change
          </AppText>
        </CityRow>
      </RowGroup>
      <BottomSheet isVisible={isSheetOpen} label="Change city" onDismiss={() => setIsSheetOpen(false)}>
        {/* At full height, the field stays in place while the number of results changes. */}
        <View style={[styles.sheet, { minHeight: windowHeight }]}>
          <View style={styles.sheetHeader}>
            <AppText role="heading" variant="headlineSmall">
              Change city
            </AppText>
            <RoundIconButton icon="close" label="Cancel" variant="tonal" onPress={() => setIsSheetOpen(false)} />
          </View>
          <CitySearch onSelect={changeCity} />
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.md },
  sheetHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
