import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PreviewText } from '@/components/modules/chats/list/preview-text';
import { Icon } from '@/components/ui/icon';
import type { ColorName } from '@/config/theme';
import { useCall } from '@/hooks/calls/use-call';

import { summarizeCall } from './call-summary';

interface Props {
  callId: string;
  color: ColorName;
}

/** The second line of a chat row whose last entry is a call. */
export function CallPreview({ callId, color }: Props): ReactElement {
  const { title, detail, icon, tone } = summarizeCall(useCall(callId));

  return (
    <>
      <Icon name={icon} size={16} color={tone === 'neutral' ? color : tone} />
      <PreviewText color={color}>
        {compact([title, detail]).join(' · ')}
      </PreviewText>
    </>
  );
}
