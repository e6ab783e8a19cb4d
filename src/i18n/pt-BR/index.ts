import type { Catalog } from '@/i18n/en';

import { common } from './common';
import { errors } from './errors';
import { tabs } from './tabs';

export const ptBR: Catalog = {
  common,
  errors,
  tabs,
};
