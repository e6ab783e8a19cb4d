import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PaymentConfirmation } from '@/hooks/wallet/use-payment-confirmation';
import { hasErrorCode, isTransientError } from '@/services/api/api-error';

import { LargeAmount } from './large-amount';
import { RefusalBanner } from './refusal-banner';

interface Props {
  confirmation: PaymentConfirmation;
  title: string;
  /** Names the consequence of confirming. */
  description?: string;
  amountCents: number;
  confirmLabel: string;
  children?: ReactNode;
}

/** The last step before money moves. It shows a refusal with its next step. */
export function PaymentSheet({
  confirmation,
  title,
  description,
  amountCents,
  confirmLabel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isOpen, isPending, error, close, confirm } = confirmation;
  // The earlier attempt is on the server, so confirming again would be a second payment.
  const canConfirm = !hasErrorCode(error, 'idempotency_conflict');

  const footer = (
    <>
      {error && (
        <RefusalBanner
          error={error}
          amountCents={amountCents}
          onLeave={close}
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message={t('wallet.offline')} />
      )}
      {canConfirm && (
        <Button
          label={isTransientError(error) ? t('wallet.tryAgain') : confirmLabel}
          loading={isPending}
          disabled={!isOnline}
          onPress={confirm}
        />
      )}
      <Button
        variant="text"
        label={t(error ? 'common.back' : 'common.cancel')}
        disabled={isPending}
        onPress={close}
      />
    </>
  );

  return (
    <Sheet
      visible={isOpen}
      title={title}
      description={description}
      footer={footer}
      dismissible={!isPending}
      onClose={close}
    >
      <LargeAmount amountCents={amountCents} />
      {children}
    </Sheet>
  );
}
