import type { Catalog } from '@/i18n/en';

export const tabs: Catalog['tabs'] = {
  chats: 'Conversas',
  calls: 'Chamadas',
  moments: 'Momentos',
  stores: 'Lojas',
  wallet: 'Carteira',
  me: 'Eu',
};
