import type { Catalog } from '@/i18n/en';

import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { tabs } from './tabs';

export const ptBR: Catalog = {
  account,
  auth,
  common,
  errors,
  tabs,
};
