import type { Schemas } from '@/services/api/types';

export type Wallet = Schemas['Wallet'];
export type Transaction = Schemas['Transaction'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type PaymentMethodType = PaymentMethod['type'];
export type SplitBill = Schemas['SplitBill'];
export type SplitShare = Schemas['SplitShare'];
export type User = Schemas['UserSummary'];
