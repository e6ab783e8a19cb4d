import type { operations } from '@/services/api/generated/schema';
import type { Schemas } from '@/services/api/types';

type StoreOrderQuery = NonNullable<
  operations['list_store_orders']['parameters']['query']
>;

export type CheckoutQuote = Schemas['CheckoutQuote'];
export type DeliveryAddress = Schemas['DeliveryAddress'];
export type Order = Schemas['Order'];
export type OrderAction = Schemas['OrderAction'];
export type OwnStore = Schemas['OwnStore'];
export type Product = Schemas['Product'];
export type ProductDetail = Schemas['ProductDetail'];
export type ProductPhoto = Schemas['ProductPhoto'];
export type Store = Schemas['Store'];
export type StoreCategory = Schemas['StoreCategory'];
export type StoreOrderFilter = NonNullable<StoreOrderQuery['filter']>;
export type StoreStatus = Schemas['StoreStatus'];
