import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/app/use-account';
import { formatAmountInput, toCents } from '@/i18n/format-money';
import { parseInteger, productSchema } from '@/schema/stores';
import {
  type DraftPhoto,
  type PhotoDrafts,
  toDraftPhoto,
} from '@/services/stores/draft-photos';
import { invalidateOwnStore } from '@/services/stores/store-queries';
import type { Product } from '@/services/stores/types';

import { type EditorForm, useEditorForm } from './use-editor-form';

interface ProductValues {
  photos: DraftPhoto[];
  isActive: boolean;
  isService: boolean;
  title: string;
  price: string;
  stock: string;
  description: string;
}

function toProductValues(product: Product | undefined): ProductValues {
  return {
    photos:
      product?.photos.map(({ ref, thumbnailUrl }) =>
        toDraftPhoto(ref, thumbnailUrl),
      ) ?? [],
    isActive: product?.isActive ?? true,
    isService: product?.isService ?? false,
    title: product?.title ?? '',
    price: product ? formatAmountInput(product.priceCents) : '',
    stock: product ? String(product.stock) : '',
    description: product?.description ?? '',
  };
}

/** Creates a product, or edits `currentProduct`. */
export function useProductForm(
  currentProduct: Product | undefined,
  photoDrafts: PhotoDrafts,
): EditorForm<ProductValues> {
  const { t } = useTranslation();
  const account = useAccount();
  // `previousStock` must be the stock that the form showed, not the one after a sale meanwhile.
  const [product] = useState(currentProduct);
  const [productId] = useState(() => product?.id ?? crypto.randomUUID());

  return useEditorForm({
    initialValues: toProductValues(product),
    validationSchema: productSchema,
    successMessage: t('myStore.product.saved'),
    async onSubmit({ photos, title, description, price, stock, ...flags }) {
      await account.api.PUT('/me/store/products/{productId}', {
        params: { path: { productId } },
        body: {
          ...flags,
          title: title.trim(),
          description: description.trim(),
          priceCents: toCents(price),
          stock: parseInteger(stock),
          previousStock: product?.stock,
          photoRefs: await Promise.all(photos.map(photoDrafts.uploadPhoto)),
        },
      });
      invalidateOwnStore(account);
    },
  });
}
