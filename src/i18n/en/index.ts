import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { tabs } from './tabs';

export const en = {
  account,
  auth,
  common,
  errors,
  tabs,
};

export type Catalog = typeof en;
