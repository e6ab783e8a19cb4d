import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/config/theme';
import { formatDuration } from '@/i18n/format-date';
import { i18n } from '@/i18n/i18n';
import type { Call } from '@/state/call-store';

export interface CallSummary {
  title: string;
  /** The duration or the result. Null for a missed call, whose title says it all. */
  detail: string | null;
  icon: IconName;
  tone: Extract<Tone, 'neutral' | 'success' | 'danger'>;
}

/** Describes a call as this user experienced it. `call` is undefined while it loads. */
export function summarizeCall(call: Call | undefined): CallSummary {
  const summary: CallSummary = {
    title: i18n.t('calls.entry.videoCall'),
    detail: null,
    icon: 'videocam-outline',
    tone: 'neutral',
  };

  if (!call) {
    return summary;
  }
  if (call.outcome === null) {
    const detail = i18n.t('calls.entry.inProgress');
    return { ...summary, detail, icon: 'videocam', tone: 'success' };
  }
  if (call.ownStatus === 'declined') {
    return { ...summary, detail: i18n.t('calls.entry.declined') };
  }
  if (call.ownStatus !== 'joined') {
    const title = i18n.t('calls.entry.missedCall');
    return { ...summary, title, tone: 'danger' };
  }

  const detail =
    call.outcome === 'completed'
      ? formatDuration(call.durationSeconds)
      : i18n.t(`calls.entry.${call.outcome}`);
  return { ...summary, detail };
}
