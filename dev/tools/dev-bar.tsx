import { type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/config/theme';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useSessionState } from '@/hooks/app/use-session-state';
import { createStyles } from '@/hooks/use-theme';

import { TestLoginSheet } from './test-login-sheet';

/** Offers the test logins and the inbox while nobody is signed in. */
export function DevBar(): ReactNode {
  const styles = useStyles();
  const { apiUrl, platform } = useAppServices();
  const { status } = useSessionState();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (status !== 'signed_out') {
    return null;
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Chip
        label="Test logins"
        icon="flask-outline"
        onPress={() => setIsSheetVisible(true)}
      />
      <Chip
        label="Codes inbox"
        icon="mail-outline"
        onPress={() => platform.links.openUrl(`${apiUrl}/dev/inbox`)}
      />
      <TestLoginSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
