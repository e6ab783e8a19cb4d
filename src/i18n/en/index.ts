import { account } from './account';
import { amount } from './amount';
import { auth } from './auth';
import { calls } from './calls';
import { chatInfo } from './chat-info';
import { chats } from './chats';
import { common } from './common';
import { conversation } from './conversation';
import { desktop } from './desktop';
import { devices } from './devices';
import { errors } from './errors';
import { friends } from './friends';
import { media } from './media';
import { moments } from './moments';
import { paymentMethods } from './payment-methods';
import { privacy } from './privacy';
import { reports } from './reports';
import { review } from './review';
import { scanner } from './scanner';
import { splitBills } from './split-bills';
import { tabs } from './tabs';
import { verification } from './verification';
import { wallet } from './wallet';

export const en = {
  account,
  amount,
  auth,
  calls,
  chatInfo,
  chats,
  common,
  conversation,
  desktop,
  devices,
  errors,
  friends,
  media,
  moments,
  paymentMethods,
  privacy,
  reports,
  review,
  scanner,
  splitBills,
  tabs,
  verification,
  wallet,
};

export type Catalog = typeof en;
