import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallControls } from '@/components/modules/calls/call-controls';
import { CallFrame } from '@/components/modules/calls/call-frame';
import { CallHeader } from '@/components/modules/calls/call-header';
import { CaptureNotice } from '@/components/modules/calls/capture-notice';
import { PairBackdrop, PairStage } from '@/components/modules/calls/pair-stage';
import { ParticipantGrid } from '@/components/modules/calls/participant-grid';
import { ParticipantPanel } from '@/components/modules/calls/participant-panel';
import { SoloBackdrop, SoloStage } from '@/components/modules/calls/solo-stage';
import { useCallTiles } from '@/hooks/calls/use-call-tiles';
import { useChat } from '@/hooks/messaging/use-chat';
import type { CurrentCall } from '@/state/call-store';

interface Layout {
  backdrop?: ReactElement;
  stage: ReactElement;
}

export function CallScreen({
  current,
}: {
  current: CurrentCall;
}): ReactElement {
  const { chat } = useChat(current.conversationId);
  const { ownTile, peerTiles } = useCallTiles(current);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const tiles = [...peerTiles, ownTile];

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function renderLayout(): Layout {
    const [peerTile] = peerTiles;

    if (!peerTile) {
      return {
        backdrop: <SoloBackdrop ownTile={ownTile} />,
        stage: <SoloStage current={current} chat={chat} />,
      };
    }
    if (peerTiles.length === 1) {
      return {
        backdrop: <PairBackdrop peerTile={peerTile} />,
        stage: (
          <PairStage
            ownTile={ownTile}
            peerTile={peerTile}
            isInGroup={chat?.type === 'group'}
          />
        ),
      };
    }
    return { stage: <ParticipantGrid tiles={tiles} /> };
  }

  const { backdrop, stage } = renderLayout();

  return (
    <CallFrame backdrop={backdrop}>
      <CallHeader
        current={current}
        chat={chat}
        hasTitle={peerTiles.length > 0}
        onToggleParticipants={() => setIsPanelOpen(!isPanelOpen)}
      />
      <View style={styles.stage}>
        {stage}
        {isPanelOpen && (
          <ParticipantPanel
            tiles={tiles}
            onClose={() => setIsPanelOpen(false)}
          />
        )}
      </View>
      <CaptureNotice localMedia={current.localMedia} />
      <CallControls current={current} />
    </CallFrame>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
