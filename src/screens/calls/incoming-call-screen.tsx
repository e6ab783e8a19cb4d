import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/modules/calls/call-button';
import {
  CallFrame,
  GradientBackdrop,
} from '@/components/modules/calls/call-frame';
import { CallIdentity } from '@/components/modules/calls/call-identity';
import { spacing } from '@/config/theme';
import { useCalls } from '@/hooks/calls/use-calls';
import { useChat } from '@/hooks/messaging/use-chat';
import type { Call } from '@/state/call-store';

const BUTTON_SIZE = 76;

export function IncomingCallScreen({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { joinCall, declineCall } = useCalls();
  const { id: callId, conversationId, startedBy } = call;
  const { chat } = useChat(conversationId);

  // Until a new chat has loaded, the caller's name is all that is known.
  const status =
    chat?.type === 'direct'
      ? t('calls.incoming.direct')
      : t('calls.incoming.group', { name: startedBy.displayName });

  return (
    <CallFrame backdrop={<GradientBackdrop />}>
      <CallIdentity chat={chat} status={status} isRinging />
      <View style={styles.actions}>
        <CallButton
          size={BUTTON_SIZE}
          icon="call"
          variant="hangUp"
          label={t('calls.incoming.decline')}
          onPress={() => declineCall(callId)}
        />
        <CallButton
          size={BUTTON_SIZE}
          icon="videocam"
          variant="accept"
          label={t('calls.incoming.accept')}
          onPress={() => joinCall({ conversationId, callId })}
        />
      </View>
    </CallFrame>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: 390,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xxl * 2,
    paddingHorizontal: spacing.xxl,
    paddingBottom: 56,
  },
});
