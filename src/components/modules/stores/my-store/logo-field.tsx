import { useMutation } from '@tanstack/react-query';
import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { PhotoEditor } from '@/components/modules/media/photo-editor';
import { FieldMessage } from '@/components/ui/field-message';
import { IconCircle } from '@/components/ui/icon-circle';
import { showErrorToast } from '@/components/ui/toast';
import { radii, spacing } from '@/config/theme';
import type { DraftPhoto, PhotoDrafts } from '@/services/stores/draft-photos';

const LOGO_SIZE = 96;

/** Edits the `logo` of the enclosing Formik form. */
export function LogoField({ drafts }: { drafts: PhotoDrafts }): ReactElement {
  const { t } = useTranslation();
  const { submitCount } = useFormikContext();
  const [{ value: logo }, meta, helpers] = useField<DraftPhoto | null>('logo');
  const preparation = useMutation({
    mutationFn: drafts.preparePhoto,
    onSuccess: (photo) => helpers.setValue(photo),
    onError: (error) => showErrorToast(error),
  });
  const label = t(
    logo ? 'myStore.fields.changeLogo' : 'myStore.fields.addLogo',
  );

  return (
    <View style={styles.field}>
      <PhotoEditor
        label={label}
        title={label}
        removeLabel={t('common.remove')}
        hasPhoto={false}
        isSaving={preparation.isPending}
        onChange={(picked) => picked && preparation.mutate(picked)}
      >
        {logo ? (
          <MediaImage source={logo.source} style={styles.logo} />
        ) : (
          <IconCircle
            icon="storefront-outline"
            tone="primary"
            size={LOGO_SIZE}
          />
        )}
      </PhotoEditor>
      <FieldMessage error={submitCount > 0 ? meta.error : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radii.pill },
});
