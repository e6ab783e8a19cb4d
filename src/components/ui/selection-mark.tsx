import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

/** Decorative: the enclosing row carries the checked state. */
export function SelectionMark({
  selected,
}: {
  selected: boolean;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.mark, selected ? styles.selected : styles.unselected]}>
      {selected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
  unselected: {
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    opacity: 0.6,
  },
}));
