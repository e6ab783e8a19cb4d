import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { Header } from '@/components/common/header';
import { EditorScreen } from '@/components/modules/stores/editor-screen';
import { CategoryField } from '@/components/modules/stores/my-store/category-field';
import { LogoField } from '@/components/modules/stores/my-store/logo-field';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { useOwnStore } from '@/hooks/stores/use-own-store';
import { usePhotoDrafts } from '@/hooks/stores/use-photo-drafts';
import { useStoreRegistrationForm } from '@/hooks/stores/use-store-forms';
import type { OwnStore } from '@/services/stores/types';
import { formatTaxId } from '@/utils/tax-id';

function RegistrationForm({
  ownStore,
}: {
  ownStore: OwnStore | null;
}): ReactElement {
  const { t } = useTranslation();
  const logoDrafts = usePhotoDrafts('store_logo');
  const form = useStoreRegistrationForm(ownStore, logoDrafts);
  const { setFieldValue, values } = form.formik;

  return (
    <EditorScreen
      form={form}
      title={t('myStore.register.title')}
      submitLabel={t('myStore.register.submit')}
    >
      <LogoField drafts={logoDrafts} />
      <FormField
        {...form.getFieldProps('name')}
        label={t('myStore.fields.name')}
        autoCapitalize="words"
      />
      <FormField
        {...form.getFieldProps('taxId')}
        label={t('myStore.fields.taxId')}
        hint={t('myStore.fields.taxIdHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onBlur={() =>
          void setFieldValue('taxId', formatTaxId(values.taxId), false)
        }
      />
      <CategoryField />
    </EditorScreen>
  );
}

export function RegisterStoreScreen(): ReactElement {
  const query = useOwnStore();

  return (
    <QueryScreen query={query} header={<Header />}>
      {(ownStore) => <RegistrationForm ownStore={ownStore} />}
    </QueryScreen>
  );
}
