import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { CartScreen } from '@/screens/stores/cart-screen';
import { CartsScreen } from '@/screens/stores/carts-screen';
import { CheckoutScreen } from '@/screens/stores/checkout-screen';
import { DeliveryAddressScreen } from '@/screens/stores/delivery-address-screen';
import { MyStoreScreen } from '@/screens/stores/my-store-screen';
import { OrderScreen } from '@/screens/stores/order-screen';
import { OrdersScreen } from '@/screens/stores/orders-screen';
import {
  EditProductScreen,
  NewProductScreen,
} from '@/screens/stores/product-editor-screens';
import { ProductScreen } from '@/screens/stores/product-screen';
import { RegisterStoreScreen } from '@/screens/stores/register-store-screen';
import { StoreScreen } from '@/screens/stores/store-screen';
import { StoreSettingsScreen } from '@/screens/stores/store-settings-screen';

export type StoresRoutes = {
  Store: { storeId: string };
  Product: { productId: string };
  Carts: undefined;
  Cart: { storeId: string };
  Checkout: { storeId: string };
  DeliveryAddress: undefined;
  Orders: undefined;
  Order: { orderId: string };
  MyStore: undefined;
  RegisterStore: undefined;
  StoreSettings: undefined;
  NewProduct: undefined;
  EditProduct: { productId: string };
};

/** Gives each store, product and order its own screen, so that no state carries over to another. */
function getId({
  params,
}: {
  params?: { storeId?: string; productId?: string; orderId?: string };
}): string {
  return params?.storeId ?? params?.productId ?? params?.orderId ?? '';
}

export const storesScreens = {
  Store: { screen: StoreScreen, linking: 'stores/:storeId', getId },
  Product: { screen: ProductScreen, linking: 'products/:productId', getId },
  Carts: { screen: CartsScreen, linking: 'carts' },
  Cart: { screen: CartScreen, linking: 'carts/:storeId', getId },
  Checkout: { screen: CheckoutScreen, linking: 'checkout/:storeId', getId },
  DeliveryAddress: {
    screen: DeliveryAddressScreen,
    linking: 'delivery-address',
  },
  Orders: { screen: OrdersScreen, linking: 'orders' },
  Order: { screen: OrderScreen, linking: 'orders/:orderId', getId },
  MyStore: { screen: MyStoreScreen, linking: 'my-store' },
  RegisterStore: { screen: RegisterStoreScreen, linking: 'my-store/register' },
  StoreSettings: { screen: StoreSettingsScreen, linking: 'my-store/settings' },
  NewProduct: { screen: NewProductScreen, linking: 'my-store/products/new' },
  EditProduct: {
    screen: EditProductScreen,
    linking: 'my-store/products/:productId',
    getId,
  },
} satisfies ScreenDefinitions<StoresRoutes>;
