import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type ShortcutName, SHORTCUTS } from '@/config/shortcuts';
import { spacing } from '@/config/theme';
import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';
import { createStyles } from '@/hooks/use-theme';
import type { KeyCombination } from '@/platform/desktop-window';

const KEY_LABELS: Record<string, string> = {
  arrowup: '▲',
  arrowdown: '▼',
  enter: 'Enter',
  escape: 'Esc',
};

function isShortcutName(name: string): name is ShortcutName {
  return name in SHORTCUTS;
}

function listKeyLabels(keys: KeyCombination, isMacOs: boolean): string[] {
  const labels = [
    keys.hasPrimaryModifier && (isMacOs ? '⌘' : 'Ctrl'),
    keys.hasAlt && (isMacOs ? '⌥' : 'Alt'),
    keys.hasShift && 'Shift',
    KEY_LABELS[keys.key] ?? keys.key.toUpperCase(),
  ];

  return labels.filter((label) => typeof label === 'string');
}

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function ShortcutsSheet(sheetProps: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMacOs = useDesktopWindow()?.isMacOs ?? false;
  const names = Object.keys(SHORTCUTS).filter(isShortcutName);

  return (
    <Sheet {...sheetProps} title={t('desktop.shortcuts.showShortcuts')}>
      {names.map((name) => (
        <View key={name} style={styles.row}>
          <Text style={styles.name}>{t(`desktop.shortcuts.${name}`)}</Text>
          {listKeyLabels(SHORTCUTS[name], isMacOs).map((label) => (
            <View key={label} style={styles.key}>
              <Text variant="small" weight="bold" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  key: {
    minWidth: 28,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
