import type { Catalog } from '@/i18n/en';

export const storeReview: Catalog['storeReview'] = {
  empty: 'Nenhuma loja aguarda decisão.',
  noMatches: 'Nenhuma loja corresponde a este filtro.',
  status: {
    pending: 'Pendente',
    approved: 'Aprovada',
    suspended: 'Suspensa',
    rejected: 'Recusada',
  },
  reason: 'Motivo informado',
  taxIdNote:
    'Os dígitos verificadores são válidos. Confirme que o documento é deste negócio.',
  owner: 'Responsável',
  ownerVerified: 'Identidade verificada',
  ownerUnverified: 'Identidade não verificada',
  logo: 'Logo',
  decisions: {
    approve: {
      label: 'Aprovar',
      title: 'Aprovar {{name}}?',
      description: 'A loja aparece na busca e pode receber pedidos.',
      confirm: 'Aprovar loja',
      done: 'Loja aprovada',
    },
    reject: {
      label: 'Recusar…',
      title: 'Recusar {{name}}?',
      description: 'O responsável vê seu motivo e pode reenviar.',
      confirm: 'Recusar loja',
      done: 'Loja recusada',
    },
    suspend: {
      label: 'Suspender…',
      title: 'Suspender {{name}}?',
      description:
        'A loja fica oculta na hora. Os pedidos em aberto continuam, e o responsável vê seu motivo.',
      confirm: 'Suspender loja',
      done: 'Loja suspensa',
    },
  },
  refund: {
    empty: 'Nenhum reembolso aguarda decisão.',
    noAnswer: 'A loja não respondeu em 3 dias.',
    items: 'Itens',
    decisions: {
      approve: {
        label: 'Reembolsar…',
        title: 'Reembolsar {{name}}?',
        description:
          'O valor de {{amount}} volta à forma de pagamento original. Os dois lados veem seu motivo.',
        confirm: 'Reembolsar {{amount}}',
        done: 'Reembolso aprovado',
      },
      deny: {
        label: 'Negar…',
        title: 'Negar este reembolso?',
        description:
          '{{storeName}} recebe {{amount}} no prazo normal. Os dois lados veem seu motivo.',
        confirm: 'Negar reembolso',
        done: 'Reembolso negado',
      },
    },
  },
};
