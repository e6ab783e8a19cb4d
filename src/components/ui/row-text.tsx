import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/config/theme';

import { Text } from './text';

interface Props {
  title: string;
  description?: string;
  color?: ColorName;
  weight?: 'semibold' | 'bold';
}

/** The title and description that fill the middle of a row. */
export function RowText({
  title,
  description,
  color,
  weight = 'semibold',
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Text weight={weight} color={color}>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
