import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextInput } from '@/components/ui/text-input';
import { MAX_CAPTION_LENGTH } from '@/config/moments';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { useDraftState } from '@/hooks/moments/use-moment-draft';

import { UserAvatar } from './user-avatar';

const AVATAR_SIZE = 40;

export function DraftCaption(): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useAccount().moments;
  const { data: user } = useCurrentUser();
  const { draft, isPublishing } = useDraftState();

  return (
    <View style={styles.row}>
      {user && <UserAvatar user={user} size={AVATAR_SIZE} />}
      <TextInput
        multiline
        aria-label={t('moments.composer.caption')}
        placeholder={t('moments.composer.captionPlaceholder')}
        maxLength={MAX_CAPTION_LENGTH}
        readOnly={isPublishing}
        value={draft.caption}
        onChangeText={drafts.setCaption}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  input: {
    flex: 1,
    minHeight: 64,
    maxHeight: 180,
    padding: 0,
    paddingTop: spacing.sm,
    fontSize: 18,
    textAlignVertical: 'top',
  },
});
