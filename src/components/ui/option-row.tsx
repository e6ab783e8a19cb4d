import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Button } from './button';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Pressable } from './pressable';
import { RowText } from './row-text';
import { SelectionMark } from './selection-mark';

const ROW_PADDING = 10;

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  action?: { label: string; onPress: () => void };
  disabled?: boolean;
}

export function OptionRow({
  title,
  description,
  icon,
  leading,
  selected,
  onPress,
  role = 'radio',
  action,
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const iconTone = selected ? 'primary' : 'neutral';

  // The action is a sibling of the option: screen readers skip nested controls.
  return (
    <View style={[styles.container, selected && styles.selected]}>
      <Pressable
        role={role}
        aria-checked={selected}
        feedback="highlight"
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.option, disabled && styles.disabled]}
      >
        {leading}
        {icon && <IconCircle icon={icon} tone={iconTone} filled={selected} />}
        <RowText title={title} description={description} weight="bold" />
        <SelectionMark selected={selected} />
      </Pressable>
      {action && (
        <Button
          {...action}
          variant="text"
          size="small"
          style={[styles.action, Boolean(icon ?? leading) && styles.indented]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin aligns the row's content with the screen gutter.
  container: { marginHorizontal: -ROW_PADDING, borderRadius: radii.card },
  selected: { backgroundColor: colors.primarySurface },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: ROW_PADDING,
    borderRadius: radii.card,
  },
  disabled: { opacity: 0.4 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.gutter,
    paddingHorizontal: ROW_PADDING,
  },
  indented: { marginLeft: sizes.touchTarget + spacing.md },
}));
