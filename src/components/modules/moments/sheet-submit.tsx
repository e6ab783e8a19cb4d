import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { getErrorMessage } from '@/i18n/error-message';

interface Props {
  label: string;
  loading?: boolean;
  disabled?: boolean;
  error?: Error | null;
  onPress(): void;
}

/** A sheet's primary button, under the reason for its last failure. */
export function SheetSubmit({ error, ...buttonProps }: Props): ReactElement {
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button {...buttonProps} />
    </>
  );
}
