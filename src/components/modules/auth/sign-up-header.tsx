import type { ReactElement } from 'react';

import { Header } from '@/components/common/header';
import { StepProgress } from '@/components/ui/step-progress';

const STEPS = ['details', 'phone', 'email'] as const;

export function SignUpHeader({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  return (
    <Header
      center={
        <StepProgress
          stepCount={STEPS.length}
          currentStep={STEPS.indexOf(step) + 1}
        />
      }
    />
  );
}
