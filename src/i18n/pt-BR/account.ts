import type { Catalog } from '@/i18n/en';

export const account: Catalog['account'] = {
  editProfile: 'Editar perfil',
  displayNameHint: 'As pessoas veem este nome nas conversas e nos Momentos.',
  profileSaved: 'Perfil salvo.',
  signOut: 'Sair',
  signOutTitle: 'Sair do Ciranda?',
  signOutDescription:
    'Você não receberá notificações neste celular. Suas conversas estarão aqui quando você entrar de novo.',
  title: 'Conta',
  signInDetails: 'Acesso',
  about: 'Ajuda e termos',
  legalNotice:
    'Ao continuar, você aceita os Termos e a Política de Privacidade.',
  links: {
    termsUrl: 'Termos',
    privacyPolicyUrl: 'Política de Privacidade',
    supportUrl: 'Suporte',
  },
  changePassword: {
    title: 'Alterar senha',
    description:
      'Você continua com a sessão aberta aqui. Seus outros celulares e computadores serão desconectados.',
    currentPassword: 'Senha atual',
    submit: 'Salvar senha',
    saved: 'Senha alterada.',
  },
  deletion: {
    title: 'Excluir conta',
    description:
      'Isso não pode ser desfeito, e ninguém poderá usar seu nome de usuário de novo. Antes, sua carteira precisa estar vazia.',
    deletedTitle: 'O que apagamos',
    deleted: {
      profile: 'Seu perfil, amigos e documentos',
      moments: 'Seus Momentos, curtidas e comentários',
      messages: 'As mensagens e mídias que você enviou, para todos',
      devices: 'Seus aparelhos e formas de pagamento',
    },
    keptTitle: 'O que guardamos',
    kept: {
      payments:
        'Pagamentos e pedidos com suas mensagens, e a loja que você teve, sem o seu perfil',
      reports: 'Denúncias que envolvem você, até 180 dias após a análise',
    },
    start: 'Excluir minha conta',
    confirmTitle: 'Excluir sua conta para sempre?',
    confirmDescription: 'Digite sua senha para confirmar que é você.',
    confirm: 'Excluir para sempre',
    done: 'Sua conta foi excluída.',
    refusals: {
      balance_remaining: {
        message: 'Você ainda tem {{amount}}. Saque ou envie esse valor antes.',
        action: 'Sacar',
      },
      transaction_pending: {
        message:
          'Um pagamento ainda está em andamento. Tente de novo quando terminar.',
        action: 'Carteira',
      },
      order_unsettled: {
        message:
          'Um pedido ainda não foi concluído. Cancele-o ou espere a loja receber.',
        action: 'Pedidos',
      },
    },
  },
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
