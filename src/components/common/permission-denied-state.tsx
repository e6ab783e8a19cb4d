import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { radii, spacing } from '@/config/theme';
import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';
import { createStyles } from '@/hooks/use-theme';

import { Banner } from './banner';
import { EmptyState } from './empty-state';

interface Props {
  icon: IconName;
  title: string;
  /** Explains why the permission is needed. */
  description: string;
  onOpenSettings: () => void;
  onDismiss?: () => void;
}

export function PermissionDeniedState({
  icon,
  title,
  description,
  onOpenSettings,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A page cannot open the browser's site settings.
  const isDesktop = useDesktopWindow() !== null;

  return (
    <View style={styles.container}>
      <EmptyState
        title={title}
        description={description}
        illustration={
          <View style={styles.ring}>
            <View style={styles.disc}>
              <Icon name={icon} size={56} color="primaryText" />
            </View>
          </View>
        }
      />
      <View style={styles.actions}>
        {isDesktop ? (
          <Banner
            tone="primary"
            message={t('desktop.permissionInstructions')}
          />
        ) : (
          <Button label={t('common.openSettings')} onPress={onOpenSettings} />
        )}
        {onDismiss && (
          <Button
            variant="text"
            label={t('common.notNow')}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  ring: {
    padding: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    borderRadius: radii.pill,
  },
  disc: {
    width: 156,
    height: 156,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  actions: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
