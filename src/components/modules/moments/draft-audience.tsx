import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import {
  getViewerCount,
  useAudiencePreview,
} from '@/hooks/moments/use-audience-preview';
import { useDraftState } from '@/hooks/moments/use-moment-draft';
import { createStyles } from '@/hooks/use-theme';
import type { AudienceSelection } from '@/services/moments/types';

import { PrivacyNotice } from './audience-preview';
import { AudienceSheet } from './audience-sheet';
import {
  appendViewerCount,
  AUDIENCE_ICONS,
  getAudienceName,
} from './audience-text';

interface Props {
  selection: AudienceSelection | null;
}

export function DraftAudience({ selection }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drafts } = useAccount().moments;
  const { isPublishing } = useDraftState();
  const preview = useAudiencePreview(selection);
  const [isChoosing, setIsChoosing] = useState(false);
  const audience = selection?.audience;

  function chooseSelection(nextSelection: AudienceSelection): void {
    void drafts.setSelection(nextSelection);
    setIsChoosing(false);
  }

  return (
    <>
      <Pressable
        disabled={isPublishing}
        onPress={() => setIsChoosing(true)}
        style={styles.row}
      >
        <IconCircle
          icon={AUDIENCE_ICONS[audience ?? 'friends']}
          tone="primary"
        />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {t('moments.composer.whoCanSee')}
          </Text>
          <Text variant="label">
            {audience
              ? appendViewerCount(
                  getAudienceName(audience),
                  audience,
                  getViewerCount(preview),
                )
              : t('moments.composer.chooseAudience')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
      <PrivacyNotice query={preview} />
      {isChoosing && (
        <AudienceSheet
          momentIds={[]}
          initialSelection={selection}
          onSubmit={chooseSelection}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
