import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOrder } from '@test/builders/stores';
import { buildPaymentMethod } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createStoresApp } from '@test/stores-app';
import { openPath } from '@test/wallet-app';

const shippedFields = {
  status: 'shipped',
  shippedAt: '2026-01-06T12:00:00Z',
  allowedActions: ['deliver', 'request_refund'],
};

let app;
let order;

async function openOrder(overrides, path = 'orders/order-1') {
  app = createStoresApp();
  order = buildOrder(overrides);
  app.api.on('GET', '/orders/{orderId}', () => order);
  await openPath(app, path);
}

it('opens from the list of orders', async () => {
  await openOrder({}, 'orders');

  await pressButton(/Café da Serra/);

  expect(await screen.findByText('Being prepared')).toBeVisible();
});

it('opens from a notification', async () => {
  await openOrder({}, 'chats');

  await act(async () =>
    app.platform.notifications.simulateTap({
      type: 'order',
      orderId: 'order-1',
    }),
  );

  expect(await screen.findByText('Order 1042')).toBeVisible();
});

it('follows a change by the other side', async () => {
  await openOrder();
  await screen.findByText('Being prepared');
  order = buildOrder(shippedFields);

  await act(async () =>
    app.socket.receive('order:changed', { orderId: 'order-1' }),
  );

  expect(await screen.findByText('On its way')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

it('uses the wording of a service for an order without an address', async () => {
  await openOrder({ ...shippedFields, deliveryAddress: null });

  expect(await screen.findByText('In progress')).toBeVisible();
});

it('cancels, and says where the money went', async () => {
  await openOrder({ isPaidByCard: true, paymentMethod: buildPaymentMethod() });
  app.api.on('POST', '/orders/{orderId}/cancel', () => {
    order = {
      ...order,
      status: 'cancelled',
      cancellationReason: 'buyer',
      refundStatus: 'completed',
      allowedActions: [],
    };
    return order;
  });
  await pressButton('Cancel order');

  await pressButton('Cancel order');

  expect(
    await screen.findByText(/R\$41.00 went back to Visa ending 4242/),
  ).toBeVisible();
});

it('shows the new status when the order shipped before the cancellation', async () => {
  await openOrder();
  app.api.on('POST', '/orders/{orderId}/cancel', () =>
    errorResponse(409, 'order_action_not_allowed'),
  );
  await pressButton('Cancel order');
  order = buildOrder(shippedFields);

  await pressButton('Cancel order');

  expect(await screen.findByText('On its way')).toBeVisible();
});

it('requires a reason for a refund request', async () => {
  await openOrder(shippedFields);
  await pressButton('Request a refund');

  await pressButton('Request a refund');

  expect(
    await screen.findByText('Write a few words about what happened.'),
  ).toBeVisible();
});

it("sends the owner's answer with a dispute", async () => {
  const path = '/orders/{orderId}/refund-request/reject';
  await openOrder({
    ...shippedFields,
    role: 'owner',
    allowedActions: ['accept_refund', 'reject_refund'],
  });
  app.api.on('POST', path, () => order);
  await pressButton('Dispute request');
  await fillField('Your side of the story', ' It left intact. ');

  await pressButton('Dispute request');

  await waitFor(() =>
    expect(app.api.getRequests('POST', path)).toMatchObject([
      { body: { reason: 'It left intact.' } },
    ]),
  );
});
