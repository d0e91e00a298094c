import { MAX_PHOTO_COUNT } from '@charmade/contract/profiles';
import { randomUUID } from 'expo-crypto';
import { useFormContext } from 'react-hook-form';

import { type LocalPhoto, pickPhotos } from '@/adapters/photo-library';
import { useAppServices } from '@/hooks/use-app-services';
import { useProfileField } from '@/hooks/use-profile-field';
import type { DraftPhoto, ProfileFormValues } from '@/hooks/use-profile-form';
import { moveItem } from '@/lib/lists';
import { getErrorMessage } from '@/lib/request-error';
import { createUnreadablePhotoError, uploadPhoto } from '@/repositories/photos';
import { runSystemModal } from '@/stores/sheets';

interface DraftPhotos {
  photos: DraftPhoto[];
  errorMessage: string | undefined;
  addPhotos(): Promise<void>;
  retryUpload(index: number): void;
  movePhoto(fromIndex: number, toIndex: number): void;
  removePhoto(index: number): void;
}

export function isUploading({ id, errorMessage }: DraftPhoto): boolean {
  return !id && !errorMessage;
}

function formatUploadFailure(photos: DraftPhoto[]): string | undefined {
  const photo = photos.find(({ errorMessage }) => errorMessage);
  return photo && `Photo ${photos.indexOf(photo) + 1} didn't upload. ${photo.errorMessage}`;
}

/** Edits the photos of the surrounding form. Each picked photo starts to upload at once. */
export function useDraftPhotos(): DraftPhotos {
  const { api } = useAppServices();
  const { getValues, setValue, setError, clearErrors } = useFormContext<ProfileFormValues>();
  const { value: photos, errorMessage } = useProfileField('photos');

  // Reads the form's current value, because an upload outlives the render that started it.
  function updatePhotos(update: (currentPhotos: DraftPhoto[]) => DraftPhoto[]): void {
    clearErrors('photos');
    setValue('photos', update(getValues('photos')), { shouldDirty: true });
  }

  async function runUpload(key: string, localPhoto: LocalPhoto): Promise<void> {
    const updatePhoto = (change: Partial<DraftPhoto>): void =>
      updatePhotos((currentPhotos) =>
        currentPhotos.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)),
      );

    updatePhoto({ localPhoto, sentFraction: 0, errorMessage: undefined });
    await uploadPhoto(api, localPhoto, (sentFraction) => updatePhoto({ sentFraction })).then(
      ({ id }) => updatePhoto({ id }),
      (error: unknown) => updatePhoto({ errorMessage: getErrorMessage(error) }),
    );
  }

  return {
    photos,
    errorMessage: errorMessage ?? formatUploadFailure(photos),
    async addPhotos() {
      const localPhotos = await runSystemModal(() => pickPhotos(MAX_PHOTO_COUNT - photos.length)).catch(() => {
        setError('photos', { message: createUnreadablePhotoError().message });
        return [];
      });
      for (const localPhoto of localPhotos) {
        const key = randomUUID();
        updatePhotos((currentPhotos) => [...currentPhotos, { key, url: localPhoto.uri, thumbnailUrl: localPhoto.uri }]);
        void runUpload(key, localPhoto);
      }
    },
    retryUpload(index) {
      const photo = photos[index];
      if (photo?.localPhoto) void runUpload(photo.key, photo.localPhoto);
    },
    movePhoto: (fromIndex, toIndex) => updatePhotos((currentPhotos) => moveItem(currentPhotos, fromIndex, toIndex)),
    removePhoto: (removedIndex) =>
      updatePhotos((currentPhotos) => currentPhotos.filter((_photo, index) => index !== removedIndex)),
  };
}
