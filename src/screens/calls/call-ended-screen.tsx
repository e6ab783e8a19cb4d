import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionDeniedState } from '@/components/common/permission-denied-state';
import {
  CallFrame,
  GradientBackdrop,
} from '@/components/modules/calls/call-frame';
import { CallIdentity } from '@/components/modules/calls/call-identity';
import { Button } from '@/components/ui/button';
import { MAX_CALL_PARTICIPANTS } from '@/config/calls';
import { sizes, spacing } from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import { useCalls } from '@/hooks/calls/use-calls';
import { useChat } from '@/hooks/messaging/use-chat';
import { getErrorMessage } from '@/i18n/error-message';
import { isTransientError } from '@/services/api/api-error';
import type { EndedCall } from '@/state/call-store';

function getRetryLabelKey(ended: EndedCall) {
  switch (ended.reason) {
    case 'missed':
    case 'declined':
    case 'busy':
      return 'calls.callAgain';
    case 'dropped':
      return 'calls.rejoin';
    case 'full':
      return 'common.retry';
    case 'failed':
      return isTransientError(ended.error) ? 'common.retry' : null;
    default:
      return null;
  }
}

/** Says why a call could not be joined or did not go ahead. */
export function CallEndedScreen({ ended }: { ended: EndedCall }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { joinCall, dismissEnding } = useCalls();
  const { chat } = useChat(ended.target.conversationId);

  if (ended.reason === 'microphone_denied') {
    return (
      <CallFrame>
        <View style={[styles.column, styles.explanation]}>
          <PermissionDeniedState
            icon="mic-off-outline"
            title={t('calls.capture.microphoneDeniedTitle')}
            description={t('calls.capture.microphoneDeniedDescription')}
            onOpenSettings={() => {
              dismissEnding();
              void links.openSettings();
            }}
            onDismiss={dismissEnding}
          />
        </View>
      </CallFrame>
    );
  }

  const retryLabelKey = getRetryLabelKey(ended);
  const detail =
    ended.reason === 'failed'
      ? getErrorMessage(ended.error)
      : t(`calls.ending.${ended.reason}.description`, {
          limit: MAX_CALL_PARTICIPANTS,
        });

  return (
    <CallFrame backdrop={<GradientBackdrop />}>
      <CallIdentity
        chat={chat}
        status={t(`calls.ending.${ended.reason}.title`)}
        detail={detail}
      />
      <View style={[styles.column, styles.actions]}>
        {retryLabelKey && (
          <Button
            icon="videocam"
            label={t(retryLabelKey)}
            onPress={() => joinCall(ended.target)}
          />
        )}
        <Button
          variant={retryLabelKey ? 'text' : 'primary'}
          label={t('common.close')}
          onPress={dismissEnding}
        />
      </View>
    </CallFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  explanation: { flex: 1 },
  actions: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
