import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { UserName } from '@/components/common/user-name';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { Schemas } from '@/services/api/types';

const AVATAR_SIZE = 56;
const PANE_PADDING = 28;

interface Props {
  user: Schemas['UserSummary'];
  /** Defaults to the user's name. */
  title?: string;
  subtitle: string;
  /** Replaces the Pending pill. */
  status?: ReactNode;
  /** `DecisionButton`s. */
  actions: ReactNode;
  children: ReactNode;
}

export function ReviewDetail({
  user,
  title,
  subtitle,
  status,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = title ?? user.displayName;

  return (
    <View style={styles.detail}>
      <View style={styles.header}>
        <Avatar id={user.id} name={name} size={AVATAR_SIZE} />
        <View style={styles.identity}>
          <UserName
            variant="heading"
            name={name}
            verified={title === undefined && user.isVerified}
          />
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <View>
          {status ?? <Pill tone="warning" label={t('review.pending')} />}
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
      <View style={styles.footer}>
        <Text variant="small" color="textSecondary" style={styles.notice}>
          {t('review.recordingNotice')}
        </Text>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: PANE_PADDING,
  },
  identity: { flex: 1 },
  body: { gap: spacing.lg, paddingHorizontal: PANE_PADDING },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: PANE_PADDING,
  },
  notice: { flex: 1, minWidth: 140 },
});
