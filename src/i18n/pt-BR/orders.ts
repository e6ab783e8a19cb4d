import type { Catalog } from '@/i18n/en';

export const orders: Catalog['orders'] = {
  title: 'Pedidos',
  number: 'Pedido {{number}}',
  view: 'Ver pedido',
  store: 'Loja',
  card: 'Cartão',
  messageBuyer: 'Falar com o cliente',
  toAddress: 'Para {{address}}',
  forBuyer: 'Para {{name}}',
  confirming:
    'O cartão ainda não respondeu. Esta página se atualiza sozinha, então não precisa pedir de novo.',
  refundDeadline: 'Reembolso até',
  received: 'Já recebi',
  received_service: 'Foi concluído',
  status: {
    placed: 'Confirmando',
    paid: 'Em preparo',
    toShip: 'A enviar',
    toShip_service: 'A iniciar',
    shipped: 'Enviado',
    shipped_service: 'Em andamento',
    delivered: 'Entregue',
    delivered_service: 'Concluído',
    cancelled: 'Cancelado',
    refunded: 'Reembolsado',
  },
  headline: {
    buyer: {
      placed: 'Confirmando o pagamento',
      paid: 'Em preparo',
      paid_service: 'Contratado',
      shipped: 'A caminho',
      shipped_service: 'Em andamento',
      delivered: 'Entregue',
      delivered_service: 'Concluído',
      cancelled: 'Cancelado',
      refunded: 'Reembolsado',
    },
    owner: {
      placed: 'Aguardando o pagamento',
      paid: 'Pronto para enviar',
      paid_service: 'Pronto para iniciar',
      shipped: 'A caminho',
      shipped_service: 'Em andamento',
      delivered: 'Entregue',
      delivered_service: 'Concluído',
      cancelled: 'Cancelado',
      refunded: 'Reembolsado',
    },
  },
  steps: {
    placed: 'Pedido feito',
    paid: 'Pago',
    shipped: 'Enviado',
    shipped_service: 'Iniciado',
    delivered: 'Entregue',
    delivered_service: 'Concluído',
    refundRequested: 'Reembolso pedido',
    cancelled: 'Cancelado',
    refunded: 'Reembolsado',
    released: 'Repasse',
  },
  stepCompleted: '{{title}}, concluído. {{description}}',
  stepUpcoming: '{{title}}, ainda não. {{description}}',
  hints: {
    delivered: 'Avise quando chegar',
    delivered_service: 'Avise quando terminar',
    release: 'Na sua carteira, 7 dias após a entrega',
    releaseDue: 'Na sua carteira em {{date}}',
    releaseSuspended: 'Suspenso até a decisão sobre o reembolso',
  },
  cancellation: {
    self: 'Você cancelou este pedido.',
    buyer: 'O cliente cancelou este pedido.',
    owner: 'A loja cancelou este pedido.',
    payment_declined: 'O cartão foi recusado.',
  },
  refund: {
    none: 'Nada foi cobrado.',
    toBuyer: 'O valor de {{amount}} volta para o cliente.',
    pending: 'O valor de {{amount}} está voltando para {{method}}.',
    completed: 'O valor de {{amount}} voltou para {{method}}.',
  },
  refundRequest: {
    requested:
      'A loja tem 3 dias para responder. Depois disso, nossa equipe decide.',
    answer: 'Responda em até 3 dias, ou nossa equipe decide.',
    in_review:
      'Nossa equipe está analisando o caso. O pagamento continua retido.',
    approved: 'O reembolso foi aprovado.',
    denied: 'Nossa equipe analisou o caso e negou o reembolso.',
    reason: 'Motivo do cliente',
    ownerResponse: 'Resposta da loja',
    reviewerReason: 'Decisão da equipe',
  },
  actions: {
    cancel: {
      label: 'Cancelar pedido',
      title: 'Cancelar este pedido?',
      buyer: 'O valor de {{amount}} volta para {{method}}.',
      owner:
        'O cliente recebe {{amount}} de volta, e os itens voltam ao seu estoque.',
    },
    ship: {
      label: 'Marcar como enviado',
      label_service: 'Marcar como iniciado',
      title: 'O pedido foi enviado?',
      title_service: 'O serviço começou?',
      description:
        'Vamos avisar o cliente. Depois disso, o pedido não pode mais ser cancelado.',
    },
    deliver: {
      label: 'Marcar como entregue',
      label_service: 'Marcar como concluído',
      title: 'O pedido foi entregue?',
      title_service: 'O serviço foi concluído?',
      buyer:
        'Você ainda pode pedir reembolso por 7 dias. Depois, a loja recebe.',
      owner:
        'Você recebe {{amount}} na carteira em 7 dias, se o cliente não pedir reembolso.',
    },
    request_refund: {
      label: 'Pedir reembolso',
      title: 'Pedir reembolso',
      description:
        'Continuamos guardando seus {{amount}}. Se a loja não concordar, nossa equipe decide.',
      reason: 'O que deu errado?',
    },
    accept_refund: {
      label: 'Aceitar reembolso',
      title: 'Reembolsar este pedido?',
      description:
        'O cliente recebe {{amount}} de volta. Não dá para desfazer.',
    },
    reject_refund: {
      label: 'Contestar',
      title: 'Contestar o reembolso?',
      description:
        'Nossa equipe ouve os dois lados e decide quem fica com {{amount}}.',
      reason: 'Sua versão',
    },
  },
};
