import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { Header } from '@/components/common/header';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { getFirstName } from '@/components/modules/chats/message-summary';
import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/config/theme';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { usePlatform } from '@/hooks/app/use-platform';
import { useSafetyNumber } from '@/hooks/messaging/use-safety-number';
import { createStyles } from '@/hooks/use-theme';
import type { ScreenProps } from '@/navigation/routes';
import type { ChatUser } from '@/services/messaging/view-models';

const AVATAR_SIZE = 72;
const NUMBER_CARD_HEIGHT = 180;

function renderAvatar(
  user: Pick<ChatUser, 'id' | 'displayName' | 'avatarUrl'>,
): ReactElement {
  return (
    <Avatar
      id={user.id}
      name={user.displayName}
      photoUrl={user.avatarUrl}
      size={AVATAR_SIZE}
    />
  );
}

export function SafetyNumberScreen({
  route: {
    params: { user },
  },
}: ScreenProps<'SafetyNumber'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = usePlatform();
  const currentUser = useCurrentUser().data;
  const query = useSafetyNumber(user.id);

  function copyNumber(groups: string[]): void {
    clipboard
      .copyText(groups.join(' '))
      .then(() => showToast(t('chatInfo.safetyNumber.copied')), showErrorToast);
  }

  return (
    <Screen
      scrollable
      header={<Header title={t('chatInfo.safetyNumber.title')} />}
      footer={
        query.data && (
          <Button
            icon="copy-outline"
            label={t('chatInfo.safetyNumber.copy')}
            onPress={() => copyNumber(query.data)}
          />
        )
      }
    >
      <View style={styles.avatars}>
        {currentUser && renderAvatar(currentUser)}
        <IconCircle icon="lock-closed" tone="success" />
        {renderAvatar(user)}
      </View>
      <Text color="textSecondary" align="center">
        {t('chatInfo.safetyNumber.description', { name: getFirstName(user) })}
      </Text>
      <QueryState
        query={query}
        skeleton={<Skeleton height={NUMBER_CARD_HEIGHT} radius={radii.card} />}
      >
        {(groups) => (
          <>
            <View role="list" style={styles.card}>
              {groups.map((group, index) => (
                <Text
                  key={index}
                  role="listitem"
                  variant="heading"
                  align="center"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  style={styles.group}
                >
                  {group}
                </Text>
              ))}
            </View>
            <Text variant="small" color="textSecondary" align="center">
              {t('chatInfo.safetyNumber.changes')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.gutter,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  group: { width: '33.33%', letterSpacing: 1.5 },
}));
