import { MAX_PHOTO_COUNT } from '@charmade/contract/profiles';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import DraftPhotoTile from '@/components/profile/draft-photo-tile';
import DraggableTile from '@/components/profile/draggable-tile';
import EmptyPhotoSlot from '@/components/profile/empty-photo-slot';
import { useDraftPhotos } from '@/hooks/use-draft-photos';
import { moveItem } from '@/lib/lists';
import { calculateTilePosition, calculateTileSize, findDropIndex, PHOTO_GRID_GAP } from '@/lib/photo-grid-layout';
import { spacing } from '@/theme/tokens';

/** Six slots across a `FormScreen`. The photos lie above them, so that they can slide between slots. */
export default function PhotoGrid({ onPhotoPress }: { onPhotoPress: (index: number) => void }): ReactNode {
  const { photos, addPhotos, movePhoto, removePhoto } = useDraftPhotos();
  const size = calculateTileSize(useWindowDimensions().width - 2 * spacing.xl);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [dropIndex, setDropIndex] = useState(0);
  const displayedPhotos = draggedIndex === null ? photos : moveItem(photos, draggedIndex, dropIndex);

  return (
    <View style={styles.grid}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_slot, index) =>
        index < photos.length ? (
          <View key={index} style={size} />
        ) : (
          <EmptyPhotoSlot
            key={index}
            photoNumber={index + 1}
            size={size}
            isHighlighted={index === photos.length}
            onPress={addPhotos}
          />
        ),
      )}
      {photos.map((photo, index) => (
        <DraggableTile
          key={photo.key}
          position={calculateTilePosition(displayedPhotos.indexOf(photo), size)}
          size={size}
          isDragged={index === draggedIndex}
          onDrag={(position) => {
            setDraggedIndex(index);
            setDropIndex(findDropIndex(position, size, photos.length));
          }}
          onDrop={(position) => {
            movePhoto(index, findDropIndex(position, size, photos.length));
            setDraggedIndex(null);
          }}
        >
          <DraftPhotoTile
            photo={photo}
            photoNumber={displayedPhotos.indexOf(photo) + 1}
            onPress={() => onPhotoPress(index)}
            onRemove={() => removePhoto(index)}
          />
        </DraggableTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: PHOTO_GRID_GAP },
});
