import type { Catalog } from '@/i18n/en';

export const calls: Catalog['calls'] = {
  start: 'Iniciar chamada de vídeo',
  join: 'Entrar',
  returnToCall: 'Voltar à chamada',
  callAgain: 'Ligar de novo',
  rejoin: 'Entrar de novo',
  incoming: {
    direct: 'Chamada de vídeo recebida',
    group: '{{name}} está ligando',
    accept: 'Atender',
    decline: 'Recusar',
  },
  status: {
    connecting: 'Conectando…',
    reconnecting: 'Reconectando…',
    ringing: 'Chamando…',
    alone: 'Só você está na chamada',
    aloneDetail: 'A chamada termina em um minuto se ninguém entrar.',
    occupancy: '{{count}} de {{limit}}',
  },
  controls: {
    mute: 'Mudo',
    camera: 'Câmera',
    flip: 'Virar',
    speaker: 'Viva-voz',
    leave: 'Sair',
    minimize: 'Minimizar chamada',
    participants: 'Pessoas na chamada',
  },
  participant: {
    muted: 'No mudo',
    cameraOff: 'Câmera desligada',
    speaking: 'Falando',
  },
  capture: {
    cameraDenied: 'Sem acesso à câmera: só dá para ouvir você.',
    cameraDeniedInBrowser:
      'Só dá para ouvir você. Permita a câmera na barra de endereço e ligue-a.',
    cameraUnavailable:
      'Nenhuma câmera disponível. Outro app pode estar usando.',
    microphoneUnavailable:
      'Nenhum microfone disponível: ninguém consegue ouvir você.',
    microphoneDeniedTitle: 'Permita o microfone para ligar',
    microphoneDeniedDescription:
      'O Ciranda precisa do microfone para que as pessoas ouçam você. Ele só fica ligado durante a chamada.',
  },
  ending: {
    missed: {
      title: 'Ninguém atendeu',
      description: 'Sua chamada vai aparecer na conversa.',
    },
    declined: {
      title: 'Chamada recusada',
      description: 'Mande uma mensagem ou tente mais tarde.',
    },
    busy: {
      title: 'Em outra chamada',
      description: 'Sua chamada vai aparecer na conversa.',
    },
    full: {
      title: 'A chamada está cheia',
      description:
        'Cabem até {{limit}} pessoas em uma chamada. Você pode entrar quando alguém sair.',
    },
    moved: {
      title: 'Chamada transferida',
      description: 'Você entrou nesta chamada em outro dispositivo.',
    },
    dropped: {
      title: 'A chamada caiu',
      description: 'Você não está mais na chamada.',
    },
    failed: { title: 'Não foi possível conectar' },
  },
  joinBar: {
    title: 'Chamada em andamento',
    otherDevice: 'No seu outro dispositivo',
  },
  entry: {
    videoCall: 'Chamada de vídeo',
    missedCall: 'Chamada perdida',
    inProgress: 'Em andamento',
    missed: 'Não atendida',
    declined: 'Recusada',
    busy: 'Ocupado',
    callBack: 'Retornar',
    outgoing: 'Efetuada',
    incoming: 'Recebida',
  },
  list: {
    emptyTitle: 'Nenhuma chamada ainda',
    emptyDescription:
      'Comece uma chamada de vídeo em qualquer conversa, com até 8 pessoas.',
    openChats: 'Ir para Conversas',
    placeholderTitle: 'Suas chamadas',
    placeholderDescription:
      'Escolha uma chamada para abrir a conversa. As chamadas têm criptografia de ponta a ponta.',
    callUser: 'Ligar para {{name}}',
  },
};
