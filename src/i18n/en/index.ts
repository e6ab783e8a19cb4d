import { account } from './account';
import { amount } from './amount';
import { auth } from './auth';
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
import { privacy } from './privacy';
import { scanner } from './scanner';
import { tabs } from './tabs';

export const en = {
  account,
  amount,
  auth,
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
  privacy,
  scanner,
  tabs,
};

export type Catalog = typeof en;
