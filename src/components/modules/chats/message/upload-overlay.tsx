import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { IconButton } from '@/components/ui/icon-button';
import { useUploadProgress } from '@/hooks/messaging/use-upload-progress';
import { useTheme } from '@/hooks/use-theme';

const RING_SIZE = 52;
const RING_RADIUS = 22;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Keeps a short arc visible while the upload waits in the queue. */
const MIN_DISPLAYED_PROGRESS = 0.04;

interface Props {
  messageId: string;
  onCancel: () => void;
}

/** A progress ring around a cancel button, centered on the attachments of a queued message. */
export function UploadOverlay({ messageId, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useUploadProgress(messageId) ?? 0;
  const arcLength = Math.max(progress, MIN_DISPLAYED_PROGRESS) * RING_LENGTH;

  return (
    <View style={styles.overlay}>
      <IconButton
        variant="overlay"
        icon="close"
        size={RING_SIZE}
        label={t('conversation.actions.cancelUpload')}
        onPress={onCancel}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('conversation.status.sending')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.ring}
      >
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle
            cx={RING_SIZE / 2}
            cy={RING_SIZE / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[arcLength, RING_LENGTH]}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  ring: {
    position: 'absolute',
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
});
