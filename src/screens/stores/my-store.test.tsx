import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import {
  buildOrder,
  buildOwnStore,
  buildProduct,
  buildStore,
} from '@test/builders/stores';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createStoresApp } from '@test/stores-app';
import { openPath } from '@test/wallet-app';

const PRODUCT_PATH = '/me/store/products/{productId}';

let app;

async function openMyStore(ownStore) {
  app = createStoresApp();
  app.api.on(
    'GET',
    '/me/store',
    () => ownStore ?? errorResponse(404, 'not_found'),
  );
  app.api.on('GET', '/me/store/orders', () => buildPage([]));
  app.api.on('GET', '/me/store/products', () => buildPage([buildProduct()]));
  app.api.on('POST', '/media', () => ({ ref: 'upload', url: '/media/upload' }));
  app.api.on('PUT', '/me/store', () => buildOwnStore({ status: 'pending' }));
  app.api.on('PATCH', '/me/store', () => buildOwnStore());
  app.api.on('PUT', PRODUCT_PATH, () => buildProduct());
  await openPath(app, 'my-store');
}

async function pickPhoto(buttonName, resultName) {
  app.platform.media.picker.setSelection([{}]);
  await pressButton(buttonName);
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: resultName });
}

describe('registration', () => {
  async function submitRegistration(taxId) {
    await pressButton('Register your store');
    await pickPhoto('Add logo', 'Change logo');
    await fillField('Business name', ' Café da Serra ');
    await fillField('CNPJ or CPF', taxId);
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'Food' })),
    );
    await pressButton('Send for review');
  }

  it('sends the store for review', async () => {
    await openMyStore(null);

    await submitRegistration('12.abc.345/01de-35');

    await screen.findByText("We're reviewing your store");
    expect(app.api.getRequests('PUT', '/me/store')).toMatchObject([
      { body: { name: 'Café da Serra', category: 'food', logoRef: 'upload' } },
    ]);
  });

  it('refuses a wrong check digit', async () => {
    await openMyStore(null);

    await submitRegistration('12.ABC.345/01DE-36');

    expect(
      await screen.findByText(/This isn't a valid CPF or CNPJ/),
    ).toBeVisible();
  });

  it('says when the tax ID belongs to another store', async () => {
    await openMyStore(null);
    app.api.on('PUT', '/me/store', () => errorResponse(409, 'tax_id_taken'));

    await submitRegistration('529.982.247-25');

    expect(
      await screen.findByText(/Another store is registered/),
    ).toBeVisible();
  });

  it('resubmits a rejected store with its logo', async () => {
    await openMyStore(
      buildOwnStore({ status: 'rejected', statusReason: 'Wrong name.' }),
    );
    await screen.findByText('Wrong name.');
    await pressButton('Fix and resubmit');

    await pressButton('Send for review');

    await screen.findByText("We're reviewing your store");
    expect(app.api.getRequests('PUT', '/me/store')).toMatchObject([
      { body: { logoRef: 'logo' } },
    ]);
  });
});

describe('dashboard', () => {
  it('shows an order as it arrives', async () => {
    await openMyStore(buildOwnStore());
    await screen.findByText('No orders yet');
    app.api.on('GET', '/me/store/orders', () =>
      buildPage([buildOrder({ role: 'owner' })]),
    );

    await act(async () =>
      app.socket.receive('order:changed', { orderId: 'order-1' }),
    );

    expect(await screen.findByText('Joana Prado')).toBeVisible();
  });

  it('offers no editing while suspended', async () => {
    await openMyStore(
      buildOwnStore({ status: 'suspended', statusReason: 'Late orders.' }),
    );

    await screen.findByText(/Reason: Late orders/);

    expect(screen.queryByRole('button', { name: 'Add product' })).toBeNull();
  });

  it.each(['51', '12,5', ''])('refuses a discount of %p', async (text) => {
    await openMyStore(buildOwnStore());
    await pressButton('Store settings');
    await fillField('Discount in the app', text);

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a whole number from 0 to 50.'),
    ).toBeVisible();
  });
});

describe('products', () => {
  async function fillNewProduct() {
    await openMyStore(buildOwnStore());
    await pressButton('Add product');
    await pickPhoto('Add photos', 'Photo 1 of 1');
    await fillField('Name', 'Honey');
    await fillField('Price', '27,90');
    await fillField('Stock', '1.200');
  }

  it('creates a product', async () => {
    await fillNewProduct();

    await pressButton('Save');

    await screen.findByText('Product saved');
    expect(app.api.getRequests('PUT', PRODUCT_PATH)).toMatchObject([
      {
        body: {
          title: 'Honey',
          priceCents: 2790,
          stock: 1200,
          photoRefs: ['upload'],
        },
      },
    ]);
  });

  it('keeps the draft when the upload fails', async () => {
    await fillNewProduct();
    app.api.on('POST', '/media', () => errorResponse(500, 'internal_error'));

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  });

  it('sends the stock that the editor showed, also after a sale meanwhile', async () => {
    await openMyStore(buildOwnStore());
    fireEvent.press(await screen.findByRole('tab', { name: 'Products' }));
    await pressButton(/Coffee beans/);
    await fillField('Name', 'Dark roast');
    app.api.on('GET', '/products/{productId}', () => ({
      product: buildProduct({ stock: 2 }),
      store: buildStore(),
    }));
    await act(async () =>
      app.socket.receive('order:changed', { orderId: 'order-1' }),
    );

    await pressButton('Save');

    await screen.findByText('Product saved');
    expect(app.api.getRequests('PUT', PRODUCT_PATH)).toMatchObject([
      { body: { title: 'Dark roast', stock: 3, previousStock: 3 } },
    ]);
  });
});
