import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoEditor } from '@/components/modules/media/photo-editor';

export const LARGE_AVATAR_SIZE = 112;

type Props = Omit<
  ComponentProps<typeof PhotoEditor>,
  'label' | 'title' | 'removeLabel'
>;

export function GroupPhotoEditor(props: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <PhotoEditor
      {...props}
      label={t('chatInfo.group.changePhoto')}
      title={t('chatInfo.group.photo')}
      removeLabel={t('chatInfo.group.removePhoto')}
    />
  );
}
