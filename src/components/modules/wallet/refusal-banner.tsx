import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { useRefusalNotice } from '@/hooks/wallet/use-refusal-notice';

interface Props {
  error: unknown;
  amountCents: number;
  /** Runs before the next step opens another screen. */
  onLeave?: () => void;
}

export function RefusalBanner({
  error,
  amountCents,
  onLeave,
}: Props): ReactElement {
  const { message, tone, nextStep } = useRefusalNotice(error, amountCents);
  const action = nextStep && {
    label: nextStep.label,
    onPress() {
      onLeave?.();
      nextStep.onPress();
    },
  };

  return <Banner tone={tone ?? 'danger'} message={message} action={action} />;
}
