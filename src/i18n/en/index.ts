import { common } from './common';
import { errors } from './errors';
import { tabs } from './tabs';

export const en = {
  common,
  errors,
  tabs,
};

export type Catalog = typeof en;
