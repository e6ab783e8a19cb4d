import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useDetailRoute } from '@/hooks/desktop/use-detail-param';
import { useDraftState } from '@/hooks/moments/use-moment-draft';
import {
  hasDraftContent,
  hasFailedSubmission,
} from '@/services/moments/draft-store';

/** Leads back to the composer while there is a draft. */
export function DraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useDraftState();
  const isBesideComposer = useDetailRoute()?.name === 'NewMoment';

  if (!hasDraftContent(state) || isBesideComposer) {
    return null;
  }

  const action = {
    label: t('moments.draft.open'),
    onPress: () => navigation.navigate('NewMoment'),
  };
  const props = { action, style: styles.banner };

  if (state.isPublishing) {
    return (
      <Banner
        {...props}
        tone="primary"
        icon="cloud-upload-outline"
        message={t('moments.draft.sharing')}
      />
    );
  }

  return hasFailedSubmission(state.draft) ? (
    <Banner {...props} message={t('moments.draft.failed')} />
  ) : (
    <Banner
      {...props}
      tone="primary"
      icon="create-outline"
      message={t('moments.draft.saved')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
