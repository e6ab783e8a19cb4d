import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface ViewerPagerProps {
  activeIndex: number;
  itemCount: number;
  onSelectIndex(index: number): void;
}

/** The position, with buttons for people who use a mouse or a screen reader instead of swiping. */
export function ViewerPager({
  activeIndex,
  itemCount,
  onSelectIndex,
}: ViewerPagerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('media.viewer.previous')}
        variant="plain"
        disabled={activeIndex === 0}
        onPress={() => onSelectIndex(activeIndex - 1)}
      />
      <Text variant="small" weight="bold" aria-live="polite">
        {t('media.viewer.position', { position: activeIndex + 1, itemCount })}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('media.viewer.next')}
        variant="plain"
        disabled={activeIndex === itemCount - 1}
        onPress={() => onSelectIndex(activeIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
});
