import type { Catalog } from '@/i18n/en';

export const chats: Catalog['chats'] = {
  title: 'Conversas',
  newChat: 'Nova conversa',
  newGroup: 'Novo grupo',
  offline: 'Você está offline. As mensagens serão enviadas depois.',
  filters: {
    all: 'Todas',
    unread: 'Não lidas',
    unreadWithCount: 'Não lidas {{count}}',
    groups: 'Grupos',
  },
  empty: {
    title: 'Comece uma conversa',
    description:
      'Encontre alguém pelo nome de usuário ou nos seus contatos. Só vocês podem ler o que enviarem.',
    unreadTitle: 'Tudo em dia',
    unreadDescription: 'As conversas com mensagens novas aparecem aqui.',
    showAll: 'Ver todas as conversas',
    groupsTitle: 'Nenhum grupo ainda',
    groupsDescription:
      'Reúna a família, os amigos ou a turma do fim de semana em uma conversa só.',
  },
  row: {
    draft: 'Rascunho:',
    muted: 'Silenciada',
    unreadCount_one: '{{count}} mensagem não lida',
    unreadCount_other: '{{count}} mensagens não lidas',
    senderPrefix: '{{name}}: {{text}}',
    earlierMessages: 'Mensagens anteriores estão no seu outro aparelho',
    noMessages: 'Nenhuma mensagem ainda',
  },
  typing: {
    direct: 'digitando…',
    member: '{{name}} está digitando…',
    members: '{{count}} pessoas estão digitando…',
  },
  actions: {
    mute: 'Silenciar',
    unmute: 'Reativar notificações',
    viewInfo: 'Ver dados',
  },
  search: {
    chats: 'Conversas',
    messages: 'Mensagens',
    scope: 'A busca inclui as mensagens recentes deste aparelho.',
    emptyTitle: 'Nenhum resultado',
    emptyDescription:
      'Nada corresponde a “{{query}}”. A busca inclui nomes de conversas e as mensagens recentes deste aparelho.',
  },
  people: {
    searchPlaceholder: 'Nome ou nome de usuário',
    friends: 'Amigos',
    contacts: 'Contatos no Ciranda',
    recent: 'Conversas recentes',
    results: 'Pessoas no Ciranda',
    emptyTitle: 'Ninguém encontrado',
    emptyDescription:
      'Ninguém corresponde a “{{query}}”. Confira a grafia ou peça o nome de usuário.',
  },
  contacts: {
    askTitle: 'Encontre quem você conhece',
    askDescription:
      'Conferimos quais dos seus contatos usam o Ciranda. Sua agenda nunca fica guardada.',
    allow: 'Buscar meus contatos',
    deniedTitle: 'Sem acesso aos contatos',
    deniedDescription:
      'Permita o acesso aos contatos nos Ajustes para encontrar quem você conhece. Você ainda pode buscar pelo nome de usuário.',
    emptyTitle: 'Nenhum contato por aqui ainda',
    emptyDescription:
      'Não encontramos ninguém da sua agenda no Ciranda. Tente buscar pelo nome de usuário.',
    errorTitle: 'Não foi possível conferir seus contatos',
  },
  group: {
    membersHint: 'Escolha pelo menos {{count}} pessoas',
    selectedCount_one: '{{count}} pessoa selecionada',
    selectedCount_other: '{{count}} pessoas selecionadas',
    alreadyMember: 'Já está no grupo',
    limitReached: 'Um grupo pode ter até {{count}} participantes.',
    name: 'Nome do grupo',
    nameRequired: 'Dê um nome ao grupo.',
    nameTooLong: 'Use até {{count}} caracteres.',
    create: 'Criar grupo',
  },
};
