import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/common/logo';
import { ShortcutsSheet } from '@/components/modules/desktop/shortcuts-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useShortcut } from '@/hooks/desktop/use-shortcut';
import { createStyles } from '@/hooks/use-theme';

import { RailItem } from './rail-item';
import { type DesktopSection, desktopSections } from './sections';

export const RAIL_WIDTH = 84;

export function NavigationRail({
  selectedIndex,
}: {
  selectedIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [areShortcutsVisible, setAreShortcutsVisible] = useState(false);

  function openSection(section: DesktopSection | undefined): void {
    navigation.popTo('Tabs', { screen: section?.name ?? 'Chats' });
  }

  function openAdjacentSection(offset: number): void {
    openSection(
      desktopSections.at((selectedIndex + offset) % desktopSections.length),
    );
  }

  useShortcut('previousSection', () => openAdjacentSection(-1));
  useShortcut('nextSection', () => openAdjacentSection(1));
  useShortcut('showShortcuts', () => setAreShortcutsVisible(true));
  useShortcut('newChat', () => {
    navigation.popTo('Tabs', { screen: 'Chats' });
    navigation.navigate('NewChat');
  });

  return (
    <View role="navigation" style={styles.rail}>
      <Logo size={38} />
      <View role="tablist" style={styles.items}>
        {desktopSections.map((section, index) => (
          <RailItem
            key={section.name}
            section={section}
            isSelected={index === selectedIndex}
            onPress={() => openSection(section)}
          />
        ))}
      </View>
      <View style={styles.help}>
        <IconButton
          variant="plain"
          icon="help-circle-outline"
          label={t('desktop.shortcuts.showShortcuts')}
          onPress={() => setAreShortcutsVisible(true)}
        />
      </View>
      <ShortcutsSheet
        visible={areShortcutsVisible}
        onClose={() => setAreShortcutsVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.gutter,
    backgroundColor: colors.surface,
  },
  items: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // Above the avatar, which ends the tab list.
  help: { position: 'absolute', bottom: 76 },
}));
