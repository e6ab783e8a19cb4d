import type { Catalog } from '@/i18n/en';

export const scanner: Catalog['scanner'] = {
  deniedTitle: 'Permita a câmera para ler o código',
  unavailableTitle: 'A câmera não abriu',
  unavailableDescription:
    'Feche outros apps que usam a câmera e tente de novo.',
  torchOn: 'Ligar a lanterna',
  torchOff: 'Desligar a lanterna',
};
