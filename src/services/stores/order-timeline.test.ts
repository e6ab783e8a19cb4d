import { buildOrder } from '@test/builders/stores';

import { getOrderSteps } from './order-timeline';

function getStepNames(overrides) {
  return getOrderSteps(buildOrder(overrides)).map(({ name }) => name);
}

it("ends the owner's timeline with the payout", () => {
  expect(getStepNames({ role: 'owner' })).toEqual([
    'placed',
    'paid',
    'shipped',
    'delivered',
    'released',
  ]);
});

it('expects no further step after a cancellation', () => {
  const names = getStepNames({
    status: 'cancelled',
    cancelledAt: '2026-01-06T12:00:00Z',
  });

  expect(names).toEqual(['placed', 'paid', 'cancelled']);
});

it('puts a refund request before a later delivery', () => {
  const names = getStepNames({
    status: 'delivered',
    shippedAt: '2026-01-06T12:00:00Z',
    refundRequest: { status: 'denied', createdAt: '2026-01-07T12:00:00Z' },
    deliveredAt: '2026-01-08T12:00:00Z',
  });

  expect(names.slice(2)).toEqual(['shipped', 'refundRequested', 'delivered']);
});
