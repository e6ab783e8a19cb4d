import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CallModal } from '@/components/modules/calls/call-modal';
import { MinimizedCallBar } from '@/components/modules/calls/minimized-call-bar';
import { useSessionState } from '@/hooks/app/use-session-state';
import { useCalls, useCallsState } from '@/hooks/calls/use-calls';
import { CallEndedScreen } from '@/screens/calls/call-ended-screen';
import { CallScreen } from '@/screens/calls/call-screen';
import { IncomingCallScreen } from '@/screens/calls/incoming-call-screen';
import { createCallStore } from '@/state/call-store';

const signedOutStore = createCallStore();

function CallBar(): ReactElement | null {
  const current = useCallsState((state) => state.current);

  return current && <MinimizedCallBar current={current} />;
}

/** The modal is the same element in every branch, so that it stays open between screens. */
function CallOverlay(): ReactElement | null {
  const { dismissEnding, setMinimized } = useCalls();
  const { calls, incomingCallId, current, ended } = useCallsState(
    (state) => state,
  );
  const incomingCall = incomingCallId && calls[incomingCallId];

  if (current) {
    return current.isMinimized ? null : (
      <CallModal onRequestClose={() => setMinimized(true)}>
        <CallScreen current={current} />
      </CallModal>
    );
  }

  if (incomingCall) {
    // Back does not decline: only the two buttons answer a ring.
    return (
      <CallModal onRequestClose={() => undefined}>
        <IncomingCallScreen call={incomingCall} />
      </CallModal>
    );
  }

  return (
    ended && (
      <CallModal onRequestClose={dismissEnding}>
        <CallEndedScreen ended={ended} />
      </CallModal>
    )
  );
}

/** Shows calls around a shell's navigator. They are not routes, since they outlive navigation. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  const session = useSessionState();
  const account = session.status === 'signed_in' ? session.account : null;
  const isMinimized = useStore(
    account?.calls.store ?? signedOutStore,
    ({ current }) => current?.isMinimized ?? false,
  );

  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isMinimized ? { ...insets, top: 0 } : insets),
    [insets, isMinimized],
  );

  return (
    <View style={styles.host}>
      {isMinimized && <CallBar />}
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
      {account && <CallOverlay key={account.deviceId} />}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
