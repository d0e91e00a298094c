import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PhotoGrid from '@/components/profile/photo-grid';
import ActionRow from '@/components/ui/action-row';
import AppText from '@/components/ui/app-text';
import BottomSheet from '@/components/ui/bottom-sheet';
import ErrorText from '@/components/ui/error-text';
import RowGroup from '@/components/ui/row-group';
import { useDraftPhotos } from '@/hooks/use-draft-photos';
import { spacing } from '@/theme/tokens';

/** The photo grid, with a menu that does by taps all that dragging does. */
export default function PhotosField(): ReactNode {
  const { photos, errorMessage, retryUpload, movePhoto, removePhoto } = useDraftPhotos();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const uploadErrorMessage = photos[selectedIndex]?.errorMessage;

  const menuItems = [
    { icon: 'reload', title: 'Retry', isShown: Boolean(uploadErrorMessage), run: () => retryUpload(selectedIndex) },
    {
      icon: 'star-outline',
      title: 'Make main photo',
      isShown: selectedIndex > 0,
      run: () => movePhoto(selectedIndex, 0),
    },
    {
      icon: 'arrow-left',
      title: 'Move earlier',
      isShown: selectedIndex > 1,
      run: () => movePhoto(selectedIndex, selectedIndex - 1),
    },
    {
      icon: 'arrow-right',
      title: 'Move later',
      isShown: selectedIndex < photos.length - 1,
      run: () => movePhoto(selectedIndex, selectedIndex + 1),
    },
    {
      icon: 'trash-can-outline',
      title: 'Remove',
      isShown: true,
      isDestructive: true,
      run: () => removePhoto(selectedIndex),
    },
  ] as const;

  function openMenu(index: number): void {
    setSelectedIndex(index);
    setIsMenuOpen(true);
  }

  function runMenuItem(run: () => void): void {
    // A second tap while the sheet slides away would act on another photo.
    if (isMenuOpen) run();
    setIsMenuOpen(false);
  }

  return (
    <View style={styles.field}>
      <PhotoGrid onPhotoPress={openMenu} />
      <ErrorText message={errorMessage} />
      {photos.length > 1 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          Hold and drag to reorder.
        </AppText>
      )}
      <BottomSheet isVisible={isMenuOpen} label="Photo options" onDismiss={() => setIsMenuOpen(false)}>
        <AppText role="heading" variant="headlineSmall">
          Photo {selectedIndex + 1}
        </AppText>
        <ErrorText message={uploadErrorMessage} />
        <RowGroup>
          {menuItems.map(
            ({ isShown, run, ...rowProps }) =>
              isShown && <ActionRow key={rowProps.title} {...rowProps} onPress={() => runMenuItem(run)} />,
          )}
        </RowGroup>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
