import type { Schemas } from '@/services/api/types';

import { buildUserSummary } from './accounts';

export const ADDRESS: Schemas['DeliveryAddress'] = {
  postalCode: '01310100',
  street: 'Rua das Flores',
  number: '120',
  complement: null,
  district: 'Bela Vista',
  city: 'São Paulo',
  state: 'SP',
};

/** By default, Bruno's store with a discount of 10%. */
export function buildStore(
  overrides: Partial<Schemas['Store']> = {},
): Schemas['Store'] {
  return {
    id: 'store-1',
    name: 'Café da Serra',
    category: 'food',
    taxId: '11222333000181',
    logoUrl: '/media/logo',
    coverUrl: null,
    discountPercent: 10,
    productCount: 1,
    owner: buildUserSummary({ isVerified: true }),
    ...overrides,
  };
}

export function buildOwnStore(
  overrides: Partial<Schemas['OwnStore']> = {},
): Schemas['OwnStore'] {
  return {
    store: buildStore(),
    logoRef: 'logo',
    status: 'approved',
    statusReason: null,
    heldCents: 31_840,
    paidThisMonthCents: 124_000,
    ordersToShipCount: 0,
    refundRequestCount: 0,
    ...overrides,
  };
}

export function buildProduct(
  overrides: Partial<Schemas['Product']> = {},
): Schemas['Product'] {
  return {
    id: 'product-1',
    storeId: 'store-1',
    title: 'Coffee beans',
    description: 'Medium roast.',
    priceCents: 4555,
    discountedPriceCents: 4100,
    stock: 3,
    isActive: true,
    isService: false,
    photos: [
      {
        ref: 'beans',
        url: '/media/beans',
        thumbnailUrl: '/media/beans/thumbnail',
      },
    ],
    createdAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}

/** By default, one unit of the default product. The amounts do not follow `product`. */
export function buildQuote(
  overrides: Partial<Schemas['CheckoutQuote']> = {},
  product = buildProduct(),
): Schemas['CheckoutQuote'] {
  return {
    store: buildStore(),
    lines: [{ product, quantity: 1, isAvailable: product.stock > 0 }],
    missingProductIds: [],
    subtotalCents: 4555,
    discountCents: 455,
    totalCents: 4100,
    requiresAddress: true,
    ...overrides,
  };
}

/** By default, a paid order as its buyer sees it. */
export function buildOrder(
  overrides: Partial<Schemas['Order']> = {},
): Schemas['Order'] {
  const { id, name, logoUrl, owner } = buildStore();

  return {
    id: 'order-1',
    number: 1042,
    status: 'paid',
    role: 'buyer',
    store: { id, name, logoUrl, ownerId: owner.id },
    buyer: buildUserSummary({
      id: 'user-joana',
      username: 'joana',
      displayName: 'Joana Prado',
    }),
    items: [
      {
        productId: 'product-1',
        title: 'Coffee beans',
        thumbnailUrl: null,
        quantity: 1,
        unitPriceCents: 4555,
      },
    ],
    subtotalCents: 4555,
    discountPercent: 10,
    discountCents: 455,
    totalCents: 4100,
    paymentMethod: null,
    isPaidByCard: false,
    deliveryAddress: ADDRESS,
    createdAt: '2026-01-05T12:00:00Z',
    paidAt: '2026-01-05T12:00:00Z',
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    refundedAt: null,
    cancellationReason: null,
    releaseDueAt: null,
    releasedAt: null,
    refundStatus: null,
    isRefundedToWallet: false,
    refundRequest: null,
    allowedActions: ['cancel'],
    ...overrides,
  };
}
