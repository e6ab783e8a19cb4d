import type { Catalog } from '@/i18n/en';

export const friends: Catalog['friends'] = {
  list: {
    title: 'Amigos',
    search: 'Buscar amigos',
    count_one: '{{count}} amigo',
    count_other: '{{count}} amigos',
    emptyTitle: 'Nenhum amigo por aqui ainda',
    emptyDescription:
      'Adicione quem você conhece para verem os Momentos uns dos outros.',
    noMatchesTitle: 'Nenhum amigo encontrado',
    noMatchesDescription: 'Nenhum dos seus amigos corresponde a “{{query}}”.',
  },
  add: {
    title: 'Adicionar amigos',
    search: 'Nome de usuário',
    contacts: 'Dos seus contatos',
    introTitle: 'Encontre quem você conhece',
    introDescription:
      'Busque pelo nome de usuário. Seus amigos encontram você como @{{username}}.',
    findContacts: 'Buscar nos contatos',
    contactsDenied:
      'Busque pelo nome de usuário ou permita o acesso aos contatos nos Ajustes para ver quem está no Ciranda.',
    noMatchesTitle: 'Ninguém encontrado',
    noMatchesDescription:
      'Ninguém corresponde a “{{query}}”. Confira a grafia.',
  },
  requests: {
    title: 'Pedidos de amizade',
    count_one: 'Novo pedido',
    count_other: 'Novos pedidos',
    incoming: {
      tab: 'Recebidos',
      emptyTitle: 'Nenhum pedido novo',
      emptyDescription: 'Quando alguém adicionar você, é só aceitar por aqui.',
    },
    outgoing: {
      tab: 'Enviados',
      emptyTitle: 'Nada pendente',
      emptyDescription:
        'Os pedidos que você envia ficam aqui até terem resposta.',
    },
  },
  closeList: {
    title: 'Amigos próximos',
    description:
      'Estas pessoas veem os Momentos que você compartilha com Amigos próximos. Ninguém é avisado quando a lista muda.',
    save_zero: 'Salvar',
    save_one: 'Salvar · {{count}} pessoa',
    save_other: 'Salvar · {{count}} pessoas',
    saved: 'Lista salva',
  },
  blocked: {
    title: 'Bloqueados',
    description:
      'Estas pessoas não podem mandar mensagem, ligar, pagar você nem ver seus Momentos. Desbloquear não refaz a amizade.',
    emptyTitle: 'Você não bloqueou ninguém',
    emptyDescription: 'Dá para bloquear alguém pelo perfil da pessoa.',
  },
  profile: {
    message: 'Mensagem',
    edit: 'Editar perfil',
    moreOptions: 'Mais opções',
    requestSent:
      'Pedido enviado. Você verá os Momentos quando {{name}} aceitar.',
    requestReceived: '{{name}} enviou um pedido de amizade.',
    closeListDescription: 'Vê o que você compartilha com essa lista',
    blocked: 'Você bloqueou {{name}}.',
    unavailable: 'Este perfil não está disponível.',
  },
  picker: {
    remove: 'Remover {{name}}',
    limit_one: 'Você só pode escolher uma pessoa.',
    limit_other: 'Você pode escolher até {{count}} pessoas.',
  },
  photo: {
    title: 'Foto do perfil',
    change: 'Trocar foto do perfil',
    remove: 'Remover foto',
  },
  unfriend: {
    title: 'Desfazer a amizade com {{name}}?',
    description:
      'Vocês deixam de ver os Momentos e saem dos Amigos próximos um do outro. A conversa continua, e a pessoa não é avisada.',
  },
  block: {
    title: 'Bloquear {{name}}?',
    description:
      'A pessoa não poderá mandar mensagem, ligar, pagar você nem ver seus Momentos. Se forem amigos, a amizade é desfeita. Ela não é avisada.',
  },
  status: { friend: 'Amigos', close: 'Nos seus Amigos próximos' },
  actions: {
    add: 'Adicionar',
    addFriend: 'Adicionar',
    accept: 'Aceitar',
    decline: 'Recusar',
    cancelRequest: 'Cancelar pedido',
    unfriend: 'Desfazer amizade',
    block: 'Bloquear',
    unblock: 'Desbloquear',
  },
  labels: {
    add: 'Adicionar {{name}}',
    accept: 'Aceitar {{name}}',
    decline: 'Recusar {{name}}',
    cancel: 'Cancelar pedido para {{name}}',
    unblock: 'Desbloquear {{name}}',
  },
  toasts: {
    accepted: 'Você e {{name}} agora são amigos',
    unblocked: 'Você desbloqueou {{name}}',
  },
};
