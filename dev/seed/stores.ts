import type { AccountServices } from '@/services/account/account-services';
import { sendOrderAction } from '@/services/stores/order-actions';
import type { Order, OrderAction, Product } from '@/services/stores/types';

import { SAMPLE_PRODUCTS, SAMPLE_STORES } from '../stores/sample-stores';
import {
  buyProduct,
  createProduct,
  openStore,
  registerStore,
} from '../stores/store-client';
import { signInTestReviewer } from './reviewer';
import type { SeedAccounts } from './seed-accounts';

type ProductName = keyof typeof SAMPLE_PRODUCTS;

function addProduct(
  owner: AccountServices,
  name: ProductName,
): Promise<Product> {
  return createProduct(owner, SAMPLE_PRODUCTS[name]);
}

async function addProducts(
  owner: AccountServices,
  names: ProductName[],
): Promise<void> {
  for (const name of names) {
    await addProduct(owner, name);
  }
}

async function applyActions(
  { api }: AccountServices,
  order: Order,
  actions: OrderAction[],
  reason?: string,
): Promise<void> {
  for (const action of actions) {
    await sendOrderAction(api, order.id, action, reason);
  }
}

/** Four stores are open and Lúcia's waits for review. Bruno's has an order in every status, and Ana has three purchases. */
export async function seedStores(accounts: SeedAccounts): Promise<void> {
  const { ana, bruno, carla, diego, joana, lucia, marina, rafael } = accounts;
  const reviewerApi = await signInTestReviewer(ana.apiUrl);

  // The directory and each catalog list the newest first.
  await openStore(diego, reviewerApi, SAMPLE_STORES.workshop);
  await openStore(carla, reviewerApi, SAMPLE_STORES.fashion);
  await openStore(rafael, reviewerApi, SAMPLE_STORES.garden);
  await openStore(bruno, reviewerApi, SAMPLE_STORES.cafe);
  await Promise.all([
    registerStore(lucia, SAMPLE_STORES.soap),
    addProducts(diego, ['bicycleService']),
    addProducts(carla, ['toteBag', 'dress']),
    addProducts(rafael, ['flowers', 'wateringCan', 'cactus']),
    addProducts(bruno, ['groundCoffee', 'honey', 'cheeseBread']),
  ]);

  const hat = await addProduct(carla, 'strawHat');
  const agave = await addProduct(rafael, 'agave');
  const mokaPot = await addProduct(bruno, 'mokaPot');
  const coffee = await addProduct(bruno, 'coffee');

  await applyActions(ana, await buyProduct(ana, hat), ['cancel']);
  await applyActions(rafael, await buyProduct(ana, agave), ['ship', 'deliver']);
  await applyActions(bruno, await buyProduct(diego, coffee, { quantity: 2 }), [
    'ship',
    'deliver',
  ]);

  const disputedOrder = await buyProduct(marina, mokaPot);
  await applyActions(bruno, disputedOrder, ['ship', 'deliver']);
  await applyActions(
    marina,
    disputedOrder,
    ['request_refund'],
    'A cafeteira chegou com a alça quebrada.',
  );
  await applyActions(
    bruno,
    disputedOrder,
    ['reject_refund'],
    'Ela saiu daqui inteira e bem embalada.',
  );

  await applyActions(bruno, await buyProduct(ana, coffee), ['ship']);
  await buyProduct(rafael, coffee);
  await buyProduct(joana, coffee, { quantity: 2 });
}
