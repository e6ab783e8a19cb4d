import { useMutation } from '@tanstack/react-query';
import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { MediaSourceSheet } from '@/components/modules/media/media-source-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { MAX_PRODUCT_PHOTO_COUNT } from '@/config/stores';
import { radii, spacing } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { PickedMedia } from '@/platform/media';
import type { DraftPhoto, PhotoDrafts } from '@/services/stores/draft-photos';

/** Edits the `photos` of the enclosing Formik form. The first photo is the cover. */
export function PhotosField({ drafts }: { drafts: PhotoDrafts }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { submitCount, setFieldValue } = useFormikContext();
  const [{ value: photos }, meta] = useField<DraftPhoto[]>('photos');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [menuPhoto, setMenuPhoto] = useState<DraftPhoto>();

  function setPhotos(newPhotos: DraftPhoto[]): void {
    void setFieldValue('photos', newPhotos);
  }

  const preparation = useMutation({
    mutationFn: (picked: PickedMedia[]) =>
      Promise.allSettled(picked.map(drafts.preparePhoto)),
    onSuccess(results) {
      const failure = results.find((result) => result.status === 'rejected');
      const newPhotos = results
        .filter((result) => result.status === 'fulfilled')
        .map((result) => result.value);

      setPhotos([...photos, ...newPhotos]);
      if (failure) {
        showErrorToast(failure.reason);
      }
    },
  });

  function getMenuActions(photo: DraftPhoto): SheetAction[] {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);

    return [
      {
        label: t('myStore.product.makeCover'),
        icon: 'star-outline',
        onPress: () => setPhotos([photo, ...otherPhotos]),
      },
      {
        label: t('common.remove'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => setPhotos(otherPhotos),
      },
    ];
  }

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            aria-label={t('stores.product.photo', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => setMenuPhoto(photo)}
            style={styles.tile}
          >
            <MediaImage source={photo.source} style={StyleSheet.absoluteFill} />
            {index === 0 && (
              <View style={styles.cover}>
                <Pill label={t('myStore.product.cover')} />
              </View>
            )}
          </Pressable>
        ))}
        {photos.length < MAX_PRODUCT_PHOTO_COUNT && (
          <Pressable
            aria-label={t('myStore.product.addPhotos')}
            disabled={preparation.isPending}
            onPress={() => setIsPickerVisible(true)}
            style={styles.tile}
          >
            {preparation.isPending ? (
              <ActivityIndicator color={colors.primaryText} />
            ) : (
              <Icon name="camera-outline" size={28} color="primaryText" />
            )}
            <Text
              variant="caption"
              weight="bold"
              color="primaryText"
              align="center"
            >
              {t('myStore.product.addPhotos')}
            </Text>
          </Pressable>
        )}
      </View>
      <FieldMessage
        error={submitCount > 0 ? meta.error : undefined}
        hint={t('myStore.product.photosHint', {
          maxCount: MAX_PRODUCT_PHOTO_COUNT,
        })}
      />
      <MediaSourceSheet
        visible={isPickerVisible}
        maxItemCount={MAX_PRODUCT_PHOTO_COUNT - photos.length}
        onPick={preparation.mutate}
        onClose={() => setIsPickerVisible(false)}
      />
      <ActionSheet
        visible={menuPhoto !== undefined}
        title={t('myStore.product.photoMenu')}
        actions={menuPhoto ? getMenuActions(menuPhoto) : []}
        onClose={() => setMenuPhoto(undefined)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: '31.3%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.primarySurface,
  },
  cover: { position: 'absolute', bottom: 6, left: 6 },
}));
