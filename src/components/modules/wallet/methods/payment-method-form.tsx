import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { DiscardGuard } from '@/components/common/discard-guard';
import { FormScreen } from '@/components/common/form-screen';
import type { ApiForm } from '@/hooks/use-api-form';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PaymentMethodType } from '@/services/wallet/types';

import { WalletHeader } from '../wallet-header';

interface Props<Values> {
  type: PaymentMethodType;
  form: ApiForm<Values> & { isSaved: boolean };
  children: ReactNode;
}

export function PaymentMethodForm<Values extends FormikValues>({
  type,
  form: { formik, error, submit, isSaved },
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<WalletHeader title={t(`paymentMethods.${type}.add`)} />}
        submitLabel={t(`paymentMethods.${type}.save`)}
        submitting={formik.isSubmitting}
        submitDisabled={!isOnline}
        error={error}
        onSubmit={submit}
      >
        {children}
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('paymentMethods.privacy')}
        />
      </FormScreen>
      <DiscardGuard enabled={formik.dirty && !isSaved} />
    </FormikProvider>
  );
}
