import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/app/use-account';
import {
  parseInteger,
  storeSchema,
  storeSettingsSchema,
} from '@/schema/stores';
import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import {
  type DraftPhoto,
  type PhotoDrafts,
  toDraftPhoto,
} from '@/services/stores/draft-photos';
import {
  invalidateCatalog,
  storeQueryKeys,
} from '@/services/stores/store-queries';
import type { OwnStore, StoreCategory } from '@/services/stores/types';
import { formatTaxId } from '@/utils/tax-id';

import { type EditorForm, useEditorForm } from './use-editor-form';

interface RegistrationValues {
  logo: DraftPhoto | null;
  category: StoreCategory | null;
  name: string;
  taxId: string;
}

interface SettingsValues {
  logo: DraftPhoto;
  category: StoreCategory;
  discountPercent: string;
}

function getLogo({ logoRef, store }: OwnStore): DraftPhoto {
  return toDraftPhoto(logoRef, store.logoUrl);
}

function cacheOwnStore(account: AccountContext, ownStore: OwnStore): void {
  account.queryClient.setQueryData(storeQueryKeys.ownStoreSummary, ownStore);
  invalidateCatalog(account);
}

/** Registers a store, or resubmits `ownStore`. */
export function useStoreRegistrationForm(
  ownStore: OwnStore | null,
  logoDrafts: PhotoDrafts,
): EditorForm<RegistrationValues> {
  const { t } = useTranslation();
  const account = useAccount();

  return useEditorForm<RegistrationValues>({
    initialValues: {
      logo: ownStore && getLogo(ownStore),
      category: ownStore?.store.category ?? null,
      name: ownStore?.store.name ?? '',
      taxId: formatTaxId(ownStore?.store.taxId ?? ''),
    },
    validationSchema: storeSchema,
    successMessage: t('myStore.register.submitted'),
    getErrorField: (error) =>
      hasErrorCode(error, 'tax_id_taken') ? 'taxId' : undefined,
    async onSubmit({ logo, category, name, taxId }) {
      if (!logo || !category) {
        throw new Error('storeSchema requires logo and category');
      }

      const logoRef = await logoDrafts.uploadPhoto(logo);
      const body = { name: name.trim(), taxId, category, logoRef };

      cacheOwnStore(
        account,
        await unwrapResponse(account.api.PUT('/me/store', { body })),
      );
    },
  });
}

export function useStoreSettingsForm(
  ownStore: OwnStore,
  logoDrafts: PhotoDrafts,
): EditorForm<SettingsValues> {
  const { t } = useTranslation();
  const account = useAccount();

  return useEditorForm<SettingsValues>({
    initialValues: {
      logo: getLogo(ownStore),
      category: ownStore.store.category,
      discountPercent: String(ownStore.store.discountPercent),
    },
    validationSchema: storeSettingsSchema,
    successMessage: t('myStore.settings.saved'),
    async onSubmit({ logo, category, discountPercent }) {
      const body = {
        category,
        discountPercent: parseInteger(discountPercent),
        logoRef: await logoDrafts.uploadPhoto(logo),
      };

      cacheOwnStore(
        account,
        await unwrapResponse(account.api.PATCH('/me/store', { body })),
      );
    },
  });
}
