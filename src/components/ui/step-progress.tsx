import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Text } from './text';

interface Props {
  stepCount: number;
  /** One-based. */
  currentStep: number;
  /** One label per step, shown in place of the "2 of 3" counter. */
  labels?: string[];
}

export function StepProgress({
  stepCount,
  currentStep,
  labels,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counter = t('common.stepCount', { currentStep, stepCount });

  return (
    <View accessible role="progressbar" aria-label={counter} style={styles.row}>
      <View style={styles.steps}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={styles.step}>
            <View style={[styles.bar, index < currentStep && styles.reached]} />
            {labels && (
              <Text
                variant="caption"
                color={index < currentStep ? 'primaryText' : 'textSecondary'}
              >
                {labels[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!labels && (
        <Text variant="caption" color="textSecondary">
          {counter}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  steps: { flex: 1, flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 6 },
  bar: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primaryText },
}));
