import type { Catalog } from '@/i18n/en';

export const media: Catalog['media'] = {
  type: { photo: 'Foto', video: 'Vídeo', gif: 'GIF' },
  itemLabel: '{{typeName}} {{position}} de {{itemCount}}',
  picker: {
    addMedia: 'Adicionar fotos ou vídeos',
    addPhoto: 'Adicionar uma foto',
    library: 'Escolher da galeria',
    files: 'Escolher do computador',
    takePhoto: 'Tirar foto',
    recordVideo: 'Gravar vídeo',
    failed:
      'Não deu para abrir essa seleção. Escolha uma foto, um vídeo ou um GIF.',
    limit_one: 'Só cabia mais um, então ficou o primeiro.',
    limit_other: 'Só cabiam {{count}}, então os outros ficaram de fora.',
  },
  cameraDenied: {
    title: 'Permita o uso da câmera',
    description:
      'O Ciranda só usa a câmera quando você tira uma foto ou grava um vídeo. Ative nos Ajustes ou escolha da galeria.',
  },
  viewer: {
    position: '{{position}} de {{itemCount}}',
    previous: 'Anterior',
    next: 'Próximo',
    play: 'Reproduzir',
    pause: 'Pausar',
    mute: 'Desativar o som',
    unmute: 'Ativar o som',
    playbackPosition: 'Posição do vídeo',
    downloadFailed: 'Só a prévia foi carregada.',
    offline: 'Você está sem internet. Esta é uma prévia até a conexão voltar.',
    playbackFailed: 'Este vídeo não pode ser reproduzido neste aparelho.',
  },
};
