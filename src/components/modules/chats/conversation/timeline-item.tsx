import { memo, type ReactElement } from 'react';

import { CallEntry } from '@/components/modules/calls/call-entry';
import { formatDayLabel } from '@/i18n/format-date';
import type { TimelineRow } from '@/services/messaging/view-models';

import type { MessageHandlers } from '../message/message-handlers';
import { MessageRow } from '../message/message-row';
import { SystemEntryText } from '../system-entry-text';
import { DeviceChangeNotice } from './device-change-notice';
import { MissingHistoryNotice } from './missing-history-notice';
import { TimelineNotice } from './timeline-notice';
import { UnreadDivider } from './unread-divider';

interface Props {
  row: TimelineRow;
  isInGroup: boolean;
  canSend: boolean;
  isHighlighted: boolean;
  handlers: MessageHandlers;
}

/** Returns the recycling pool of `row`: rows of one type have the same structure. */
export function getTimelineItemType(row: TimelineRow): string {
  if (row.type !== 'message') {
    return row.type;
  }

  const { body } = row.message;

  return body.type === 'reference' ? body.reference.type : body.type;
}

export const TimelineItem = memo(function TimelineItem({
  row,
  ...messageProps
}: Props): ReactElement {
  switch (row.type) {
    case 'day':
      return <TimelineNotice>{formatDayLabel(row.date)}</TimelineNotice>;
    case 'unread-divider':
      return <UnreadDivider count={row.unreadCount} />;
    case 'missing-history':
      return <MissingHistoryNotice />;
    case 'new-device':
      return <DeviceChangeNotice row={row} />;
    case 'message': {
      const { body } = row.message;

      if (body.type === 'reference' && body.reference.type === 'system') {
        return (
          <TimelineNotice>
            <SystemEntryText message={row.message} reference={body.reference} />
          </TimelineNotice>
        );
      }

      if (body.type === 'reference' && body.reference.type === 'call') {
        return (
          <CallEntry
            callId={body.reference.id}
            message={row.message}
            isInGroup={messageProps.isInGroup}
            canCall={messageProps.canSend}
          />
        );
      }

      return <MessageRow row={row} {...messageProps} />;
    }
  }
});
