import type { Catalog } from '@/i18n/en';

export const desktop: Catalog['desktop'] = {
  encrypted: 'Suas mensagens têm criptografia de ponta a ponta.',
  missingHistory:
    'As mensagens anteriores estão no seu celular. Para lê-las aqui, conecte este computador de novo com "Transferir histórico" ligado.',
  transferringHistory: 'As mensagens anteriores estão chegando do seu celular.',
  permissionInstructions:
    'Clique no ícone à esquerda da barra de endereço, dê a permissão e recarregue esta página.',
  signOutDescription:
    'As conversas salvas neste computador serão apagadas. Para voltar, conecte-o de novo pelo celular.',
  link: {
    title: 'Use o Ciranda no computador',
    openApp: 'Abra o Ciranda no seu celular.',
    openDevices: 'Vá em Eu > Aparelhos e toque em Conectar aparelho.',
    scan: 'Aponte o celular para este código.',
    codeLabel: 'QR code para conectar este computador',
    scanned: 'Confirme no seu celular',
    newCode: 'Mostrar outro código',
    unlinked:
      'Este computador foi desconectado, e as conversas dele foram apagadas. Leia o código para conectá-lo de novo.',
  },
  otherTab: {
    title: 'O Ciranda está aberto em outra aba',
    description: 'Ele funciona em uma aba por vez. Nada se perde na troca.',
    takeOver: 'Usar aqui',
  },
  empty: {
    chatsTitle: 'Escolha uma conversa',
    momentsTitle: 'Compartilhe um Momento',
    momentsDescription:
      'Solte fotos ou vídeos aqui, ou abra os comentários de um Momento.',
    momentsAction: 'Criar um Momento',
    accountTitle: 'Uma conta, em todas as telas',
    accountDescription: 'O que você muda aqui também muda no seu celular.',
  },
  notifications: {
    prompt: 'Receba avisos de novas mensagens.',
    turnOn: 'Ativar',
    blocked: 'Seu navegador está bloqueando as notificações.',
    newMessage: 'Nova mensagem',
  },
  drop: {
    title: 'Solte para anexar',
    description: 'Fotos, vídeos e GIFs',
    momentLimit: 'Um Momento pode ter até {{count}} fotos e vídeos.',
    noTarget: 'Abra uma conversa ou os Momentos para adicionar arquivos.',
  },
  hover: {
    reply: 'Responder a esta mensagem',
    messageActions: 'Mais ações',
    chatActions: 'Opções da conversa',
  },
  shortcuts: {
    search: 'Buscar conversas',
    newChat: 'Nova conversa',
    previousChat: 'Conversa anterior',
    nextChat: 'Próxima conversa',
    previousSection: 'Seção anterior',
    nextSection: 'Próxima seção',
    send: 'Enviar (com Shift: nova linha)',
    close: 'Cancelar ou fechar',
    showShortcuts: 'Atalhos de teclado',
  },
};
