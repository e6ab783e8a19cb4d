import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import {
  getOrderSteps,
  type OrderStepName,
} from '@/services/stores/order-timeline';
import type { Order } from '@/services/stores/types';

import { describeStep, getTextContext } from './order-text';

const MARKER_SIZE = 24;

type Marker = { icon: IconName; tone: Tone };

const DEFAULT_MARKER: Marker = { icon: 'checkmark-sharp', tone: 'success' };
const MARKERS: Partial<Record<OrderStepName, Marker>> = {
  refundRequested: { icon: 'alert', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'danger' },
  refunded: { icon: 'arrow-undo', tone: 'success' },
};

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = getOrderSteps(order);

  return (
    <View role="list">
      {steps.map((step, index) => {
        const title = t(`orders.steps.${step.name}`, getTextContext(order));
        const description = describeStep(step, order);
        const isLast = index === steps.length - 1;

        return (
          <View
            key={step.name}
            accessible
            role="listitem"
            aria-label={t(
              step.completedAt ? 'orders.stepCompleted' : 'orders.stepUpcoming',
              {
                title,
                description: description ?? '',
              },
            ).trim()}
            style={styles.step}
          >
            <View style={styles.track}>
              {step.completedAt ? (
                <IconCircle
                  filled
                  size={MARKER_SIZE}
                  {...(MARKERS[step.name] ?? DEFAULT_MARKER)}
                />
              ) : (
                <View style={styles.upcomingMarker} />
              )}
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <Text
                variant="label"
                color={step.completedAt ? 'text' : 'textSecondary'}
              >
                {title}
              </Text>
              {description !== undefined && (
                <Text variant="small" color="textSecondary">
                  {description}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: 14 },
  track: { alignItems: 'center' },
  upcomingMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
