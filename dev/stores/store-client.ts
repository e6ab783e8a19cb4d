import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MIME_TYPES } from '@/config/media';
import type { AccountServices } from '@/services/account/account-services';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { PhotoPurpose } from '@/services/stores/draft-photos';
import type { DeliveryAddress, Order, Product } from '@/services/stores/types';

import type { SampleProduct, SampleStore } from './sample-stores';

export const SAMPLE_ADDRESS: DeliveryAddress = {
  postalCode: '01310-100',
  street: 'Rua das Flores',
  number: '120',
  district: 'Bela Vista',
  city: 'São Paulo',
  state: 'SP',
};

export function getStorePhotoPath(name: string): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}

/** Returns the media ref. A sample photo is small enough to be its own thumbnail. */
async function uploadPhoto(
  { media }: AccountServices,
  purpose: PhotoPurpose,
  name: string,
): Promise<string> {
  const bytes = new Uint8Array(await readFile(getStorePhotoPath(name)));
  const file = await media.staging.writeBytes(bytes, MIME_TYPES.photo);
  const thumbnail = purpose === 'product_photo' ? file : undefined;
  const { ref } = await media.uploadMedia({ purpose, file, thumbnail });

  return ref;
}

/** Returns the id of the pending store. */
export async function registerStore(
  owner: AccountServices,
  { name, taxId, category, logo }: SampleStore,
): Promise<string> {
  const logoRef = await uploadPhoto(owner, 'store_logo', logo);
  const { store } = await unwrapResponse(
    owner.api.PUT('/me/store', { body: { name, taxId, category, logoRef } }),
  );

  return store.id;
}

export async function decideStore(
  reviewerApi: ApiClient,
  storeId: string,
  decision: Schemas['StoreDecision'],
  reason?: string,
): Promise<void> {
  const status = decision === 'suspend' ? 'approved' : 'pending';
  const { items } = await unwrapResponse(
    reviewerApi.GET('/review/stores', { params: { query: { status } } }),
  );
  const item = items.find(({ store }) => store.id === storeId);
  if (!item) {
    throw new Error(`Store ${storeId} does not have the status "${status}"`);
  }

  await reviewerApi.POST('/review/stores/{storeId}/decision', {
    params: { path: { storeId } },
    body: { decision, reason, submittedAt: item.submittedAt },
  });
}

export async function createProduct(
  owner: AccountServices,
  { photos, ...fields }: SampleProduct,
): Promise<Product> {
  const photoRefs = await Promise.all(
    photos.map((name) => uploadPhoto(owner, 'product_photo', name)),
  );

  return unwrapResponse(
    owner.api.PUT('/me/store/products/{productId}', {
      params: { path: { productId: crypto.randomUUID() } },
      body: { isActive: true, isService: false, ...fields, photoRefs },
    }),
  );
}

export async function updateProduct(
  { api }: AccountServices,
  product: Product,
  changes: Partial<Schemas['SaveProductRequest']>,
): Promise<void> {
  const { title, description, priceCents, stock, isActive, isService } =
    product;
  const photoRefs = product.photos.map(({ ref }) => ref);

  await api.PUT('/me/store/products/{productId}', {
    params: { path: { productId: product.id } },
    body: {
      title,
      description,
      priceCents,
      stock,
      isActive,
      isService,
      photoRefs,
      ...changes,
    },
  });
}

/** Registers and approves `sample` with its discount, but without products. Returns its id. */
export async function openStore(
  owner: AccountServices,
  reviewerApi: ApiClient,
  sample: SampleStore,
): Promise<string> {
  const storeId = await registerStore(owner, sample);
  await decideStore(reviewerApi, storeId, 'approve');
  await owner.api.PATCH('/me/store', {
    body: { discountPercent: sample.discountPercent },
  });

  return storeId;
}

/** Without a `paymentMethodId`, the wallet balance pays. */
export async function buyProduct(
  { api }: AccountServices,
  { id: productId, storeId, isService }: Product,
  {
    quantity = 1,
    paymentMethodId,
  }: { quantity?: number; paymentMethodId?: string } = {},
): Promise<Order> {
  const cart = { storeId, items: [{ productId, quantity }] };
  const quote = await unwrapResponse(
    api.POST('/checkout/quote', { body: cart }),
  );

  return unwrapResponse(
    api.POST('/orders', {
      body: {
        ...cart,
        idempotencyKey: crypto.randomUUID(),
        expectedTotalCents: quote.totalCents,
        paymentMethodId,
        deliveryAddress: isService ? undefined : SAMPLE_ADDRESS,
      },
    }),
  );
}
