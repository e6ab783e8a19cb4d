import type { Catalog } from '@/i18n/en';

export const account: Catalog['account'] = {
  editProfile: 'Editar perfil',
  displayNameHint: 'As pessoas veem este nome nas conversas e nos Momentos.',
  profileSaved: 'Perfil salvo.',
  signOut: 'Sair',
  signOutTitle: 'Sair do Ciranda?',
  signOutDescription:
    'Você não receberá notificações neste celular. Suas conversas estarão aqui quando você entrar de novo.',
  newDevice: {
    notice: 'Novo acesso em {{name}}.',
    review: 'Conferir',
    title: 'Foi você?',
    description:
      'Este aparelho pode ler suas novas mensagens. Se não for seu, remova e troque sua senha.',
    acknowledge: 'Sim, fui eu',
    remove: 'Não, remover',
    removed: 'Aparelho removido. Agora troque sua senha.',
  },
};
