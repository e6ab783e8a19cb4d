import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { Header } from '@/components/common/header';
import { EditorScreen } from '@/components/modules/stores/editor-screen';
import { CategoryField } from '@/components/modules/stores/my-store/category-field';
import { LogoField } from '@/components/modules/stores/my-store/logo-field';
import { RegistrationStatus } from '@/components/modules/stores/my-store/registration-status';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { Text } from '@/components/ui/text';
import { MAX_DISCOUNT_PERCENT } from '@/config/stores';
import { useOwnStore } from '@/hooks/stores/use-own-store';
import { usePhotoDrafts } from '@/hooks/stores/use-photo-drafts';
import { useStoreSettingsForm } from '@/hooks/stores/use-store-forms';
import type { OwnStore } from '@/services/stores/types';

function SettingsForm({ ownStore }: { ownStore: OwnStore }): ReactElement {
  const { t } = useTranslation();
  const logoDrafts = usePhotoDrafts('store_logo');
  const form = useStoreSettingsForm(ownStore, logoDrafts);

  return (
    <EditorScreen
      form={form}
      title={t('myStore.settings.title')}
      submitLabel={t('common.save')}
    >
      <LogoField drafts={logoDrafts} />
      <FormField
        {...form.getFieldProps('discountPercent')}
        label={t('myStore.settings.discount')}
        hint={t('myStore.settings.discountHint', {
          maxPercent: MAX_DISCOUNT_PERCENT,
        })}
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          <Text weight="bold" color="textSecondary">
            %
          </Text>
        }
      />
      <CategoryField />
    </EditorScreen>
  );
}

export function StoreSettingsScreen(): ReactElement {
  const query = useOwnStore();

  return (
    <QueryScreen query={query} header={<Header />}>
      {(ownStore) =>
        ownStore ? (
          <SettingsForm ownStore={ownStore} />
        ) : (
          <RegistrationStatus status="none" ownStore={null} />
        )
      }
    </QueryScreen>
  );
}
