import type { Catalog } from '@/i18n/en';

export const wallet: Catalog['wallet'] = {
  balance: 'Saldo',
  ownBalance: 'Saldo da carteira',
  hideBalance: 'Ocultar saldo',
  showBalance: 'Mostrar saldo',
  hiddenAmount: 'R$ ••••',
  available: 'Saldo disponível: {{amount}}',
  held: '{{amount}} a caminho do seu banco',
  dailyRemaining: '{{amount}} livres hoje',
  raiseLimit: 'Aumentar limite',
  verify: 'Verificar',
  refusedIncomingPayment:
    'Um pagamento para você passou do seu limite mensal. Verifique sua identidade para receber mais.',
  offline: 'Sem conexão. Conecte-se para usar a carteira.',
  activity: 'Extrato',
  emptyTitle: 'Nenhuma movimentação',
  emptyDescription:
    'Adicione dinheiro para pagar amigos, dividir contas e fazer compras.',
  detailTitle: 'Seu dinheiro ao lado das conversas',
  detailDescription: 'Escolha uma transação para ver o comprovante.',
  sendMoney: 'Enviar dinheiro',
  tryAgain: 'Tentar de novo',
  saved: 'Economizou {{amount}}',
  orderNumber: 'nº {{number}}',
  actions: {
    addMoney: 'Adicionar',
    transfer: 'Transferir',
    splitBill: 'Dividir',
    receive: 'Receber',
    withdraw: 'Sacar',
  },
  kind: {
    topup: 'Depósito',
    failedTopup: 'Depósito não realizado',
    withdrawal: 'Saque',
    transfer: {
      incoming: 'Transferência recebida',
      outgoing: 'Transferência enviada',
    },
    split_payment: { incoming: 'Parte recebida', outgoing: 'Parte paga' },
    purchase: 'Compra',
    refund: 'Reembolso',
    sale: 'Venda',
  },
  status: {
    pending: 'Pendente',
    completed: 'Concluído',
    failed: 'Recusado',
    reversed: 'Reembolsado',
  },
  details: {
    from: 'Origem',
    to: 'Destino',
    note: 'Descrição',
    date: 'Data',
    id: 'ID da transação',
    store: 'Loja',
    order: 'Pedido',
    discount: 'Desconto no app',
  },
  receipt: {
    title: 'Comprovante',
    copyId: 'Copiar ID da transação',
    idCopied: 'ID da transação copiado',
    openChat: 'Abrir conversa',
    viewSplit: 'Ver conta dividida',
    retried:
      'A tentativa anterior e esta contam como um só pagamento. O valor foi movimentado uma única vez.',
    retriedLater:
      'Nada foi pago agora: sua tentativa de {{date}} já tinha dado certo. Para pagar uma segunda vez, faça o pagamento de novo.',
    pending: {
      topup:
        'Estamos aguardando o seu banco. O valor entra assim que ele confirmar, então não pague de novo.',
      withdrawal:
        'Estamos aguardando o seu banco. Se ele recusar, o valor volta para o seu saldo.',
      other:
        'Estamos aguardando a confirmação do banco. Esta tela se atualiza sozinha.',
    },
    failed: {
      topup:
        'Seu banco recusou o pagamento e nada foi cobrado. Tente outro cartão ou conta.',
      withdrawal: 'Seu banco recusou o saque. O valor voltou para o seu saldo.',
      refund:
        'Seu cartão não aceitou o reembolso, então o valor foi para o saldo da carteira.',
      other: 'O banco recusou este pagamento. Nenhum valor foi movimentado.',
    },
  },
  topup: {
    title: 'Adicionar dinheiro',
    method: 'Pagar com',
    confirmTitle: 'Adicionar à carteira?',
    confirmDescription: 'Vamos cobrar este valor agora.',
    confirm: 'Adicionar {{amount}}',
  },
  withdrawal: {
    title: 'Sacar',
    method: 'Enviar para',
    maximum: 'Sacar o máximo',
    confirmTitle: 'Enviar para o seu banco?',
    confirmDescription: 'O valor sai do saldo agora e conta no limite de hoje.',
    confirm: 'Sacar {{amount}}',
  },
  transfer: {
    chooseTitle: 'Transferir para',
    chooseAnother: 'Escolher outra pessoa',
    toMember: 'Ou envie para uma pessoa',
    addNote: 'Adicionar descrição',
    confirmTitle: 'Enviar esta transferência?',
    confirmDescription: 'O valor chega na hora e não dá para desfazer.',
    confirm: 'Enviar {{amount}}',
  },
  recipient: {
    not_found: {
      title: 'Ninguém usa esse nome',
      description: 'Não encontramos @{{username}}. Confira e tente de novo.',
    },
    self_transfer: {
      title: 'Esse perfil é o seu',
      description:
        'Não dá para pagar @{{username}}, que é a sua própria carteira.',
    },
    user_blocked: {
      title: 'Você bloqueou esta pessoa',
      description: 'Desbloqueie @{{username}} para enviar dinheiro.',
    },
    user_unavailable: {
      title: 'Esta pessoa não está disponível',
      description: '@{{username}} não pode receber dinheiro de você.',
    },
  },
  refusal: {
    insufficientFunds: 'Saldo insuficiente. Você tem {{amount}}.',
    dailyLimit:
      'O valor passa do seu limite diário. Hoje você ainda pode enviar {{amount}}.',
    verifiedDailyLimit:
      'O valor passa do seu limite diário. Hoje você ainda pode enviar {{amount}}, e o resto após a meia-noite de Brasília.',
    unconfirmed:
      'Não conseguimos confirmar. Pode tentar de novo: vai valer uma vez só.',
    viewActivity: 'Ver extrato',
  },
  scan: {
    title: 'Ler QR code',
    hint: 'Aponte para o código na tela Receber da pessoa',
    permission:
      'O Ciranda usa a câmera para ler o código de quem você quer pagar.',
    unknownTitle: 'Este não é um código de pagamento do Ciranda',
    unknownDescription:
      'Peça para a pessoa abrir a Carteira e tocar em Receber.',
    again: 'Ler de novo',
  },
  receive: {
    code: 'QR code para pagar @{{username}}',
    description:
      'Quem usa o Ciranda pode ler este código ou buscar seu nome de usuário para pagar você.',
    copy: 'Copiar nome de usuário',
    copied: 'Nome de usuário copiado',
  },
  limits: {
    title: 'Seus limites',
    remaining: 'disponíveis de {{amount}}',
    daily: 'Limite diário de envio',
    dailyDescription:
      'Inclui transferências, contas divididas, saques e compras. Renova à meia-noite de Brasília.',
    monthly: 'Limite mensal de recebimento',
    monthlyDescription:
      'Inclui transferências, contas divididas e vendas. Depósitos e reembolsos não contam.',
    unverified:
      'Verifique sua identidade para enviar até R$\u00A020.000 por dia e receber sem limite mensal.',
    verified:
      'Sua identidade foi verificada, então você recebe sem limite mensal.',
  },
  card: {
    sent: 'Você enviou',
    received: '{{name}} enviou para você',
    sentPreview: 'Você enviou {{amount}}',
    receivedPreview: 'Enviou {{amount}} para você',
    money: 'dinheiro',
    unloaded: 'Não carregou. Toque para tentar de novo.',
  },
};
