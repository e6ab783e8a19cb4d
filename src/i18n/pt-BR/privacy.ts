import type { Catalog } from '@/i18n/en';

export const privacy: Catalog['privacy'] = {
  title: 'Privacidade',
  lastSeen: {
    title: 'Quem vê quando estive online',
    description: 'Vale para o “visto por último” e para o status online.',
  },
  phone: {
    title: 'Quem pode me encontrar pelo telefone',
    description:
      'Vale para quem tem seu número nos contatos. Qualquer pessoa pode encontrar você pelo nome de usuário.',
  },
  options: {
    everyone: 'Todos',
    friends: 'Amigos',
    nobody: 'Ninguém',
  },
};
