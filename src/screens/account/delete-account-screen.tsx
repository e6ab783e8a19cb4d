import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { DeleteAccountSheet } from '@/components/modules/account/delete-account-sheet';
import { DeletionRefusalBanner } from '@/components/modules/account/deletion-refusal-banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { DeletionRefusal } from '@/hooks/account/use-delete-account-form';

const DELETED_ITEMS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'moments', icon: 'aperture-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
  { name: 'devices', icon: 'card-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refusal, setRefusal] = useState<DeletionRefusal>();

  function showRefusal(newRefusal: DeletionRefusal): void {
    setIsConfirming(false);
    setRefusal(newRefusal);
  }

  const footer = (
    <>
      {refusal && (
        <DeletionRefusalBanner
          refusal={refusal}
          onLeave={() => setRefusal(undefined)}
        />
      )}
      <Button
        variant="danger"
        label={t('account.deletion.start')}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen
      scrollable
      header={<Header title={t('account.deletion.title')} />}
      footer={footer}
    >
      <Text color="textSecondary">{t('account.deletion.description')}</Text>
      <ListGroup title={t('account.deletion.deletedTitle')}>
        {DELETED_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.deleted.${name}`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('account.deletion.keptTitle')}>
        <ListRow
          icon="receipt-outline"
          title={t('account.deletion.kept.payments')}
        />
        <ListRow
          icon="flag-outline"
          title={t('account.deletion.kept.reports')}
        />
      </ListGroup>
      {isConfirming && (
        <DeleteAccountSheet
          onRefusal={showRefusal}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
