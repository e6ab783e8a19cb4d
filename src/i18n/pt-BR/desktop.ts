import type { Catalog } from '@/i18n/en';

export const desktop: Catalog['desktop'] = {
  homeTitle: 'O Ciranda está no seu celular',
  homeDescription: 'Abra o app para entrar e ler suas conversas.',
};
