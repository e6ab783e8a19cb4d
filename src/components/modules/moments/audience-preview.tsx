import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import type { AudiencePreviewQuery } from '@/hooks/moments/use-audience-preview';
import { createStyles } from '@/hooks/use-theme';

import { AccessChangeRow } from './access-change-row';
import { RetryBanner } from './retry-banner';

const MIN_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

interface Props {
  query: AudiencePreviewQuery;
}

/** Who gains and who loses access with the selected audience. */
export function AccessChanges({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (query.error) {
    return <RetryBanner query={query} />;
  }
  if (!query.data) {
    return <Skeleton height={MIN_HEIGHT} radius={radii.card} />;
  }

  const { gainedUsers, lostUsers } = query.data;

  return (
    <View
      aria-live="polite"
      aria-busy={query.isPlaceholderData}
      style={[styles.card, query.isPlaceholderData && styles.outdated]}
    >
      <AccessChangeRow change="gains" users={gainedUsers} />
      <AccessChangeRow change="loses" users={lostUsers} />
      {gainedUsers.length + lostUsers.length === 0 && (
        <Text variant="small" color="textSecondary" align="center">
          {t('moments.audience.noChange')}
        </Text>
      )}
    </View>
  );
}

/** Says so when the Privacy setting narrows the selected audience. */
export function PrivacyNotice({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const count = query.data?.hiddenByPrivacyCount ?? 0;

  return count > 0 ? (
    <Banner
      icon="shield-checkmark-outline"
      message={t('moments.audience.narrowed', { count })}
    />
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: MIN_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  outdated: { opacity: 0.4 },
}));
