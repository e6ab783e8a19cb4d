import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { RegistrationStatus } from '@/components/modules/stores/my-store/registration-status';
import { StoreDashboard } from '@/components/modules/stores/my-store/store-dashboard';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { useOwnStore } from '@/hooks/stores/use-own-store';

export function MyStoreScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnStore();

  return (
    <QueryScreen query={query} header={<Header title={t('myStore.title')} />}>
      {(ownStore) => {
        if (!ownStore) {
          return <RegistrationStatus status="none" ownStore={null} />;
        }

        return ownStore.status === 'pending' ||
          ownStore.status === 'rejected' ? (
          <RegistrationStatus status={ownStore.status} ownStore={ownStore} />
        ) : (
          <StoreDashboard ownStore={ownStore} />
        );
      }}
    </QueryScreen>
  );
}
