import type { Catalog } from '@/i18n/en';

import { account } from './account';
import { amount } from './amount';
import { auth } from './auth';
import { calls } from './calls';
import { chatInfo } from './chat-info';
import { chats } from './chats';
import { checkout } from './checkout';
import { common } from './common';
import { conversation } from './conversation';
import { desktop } from './desktop';
import { devices } from './devices';
import { errors } from './errors';
import { friends } from './friends';
import { media } from './media';
import { moments } from './moments';
import { myStore } from './my-store';
import { orders } from './orders';
import { paymentMethods } from './payment-methods';
import { privacy } from './privacy';
import { reports } from './reports';
import { review } from './review';
import { scanner } from './scanner';
import { splitBills } from './split-bills';
import { storeReview } from './store-review';
import { stores } from './stores';
import { tabs } from './tabs';
import { verification } from './verification';
import { wallet } from './wallet';

export const ptBR: Catalog = {
  account,
  amount,
  auth,
  calls,
  chatInfo,
  chats,
  checkout,
  common,
  conversation,
  desktop,
  devices,
  errors,
  friends,
  media,
  moments,
  myStore,
  orders,
  paymentMethods,
  privacy,
  reports,
  review,
  scanner,
  splitBills,
  storeReview,
  stores,
  tabs,
  verification,
  wallet,
};
