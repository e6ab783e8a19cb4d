import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  description,
  icon,
  ...switchProps
}: Props): ReactElement {
  const { colors } = useTheme();
  // react-native-web has a separate color property for the thumb of an enabled switch.
  const webProps = Platform.select({
    web: { activeThumbColor: colors.onPrimary },
  });

  return (
    <ListRow
      title={title}
      description={description}
      icon={icon}
      trailing={
        <Switch
          {...switchProps}
          {...webProps}
          aria-label={title}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
        />
      }
    />
  );
}
