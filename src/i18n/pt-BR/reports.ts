import type { Catalog } from '@/i18n/en';

export const reports: Catalog['reports'] = {
  action: 'Denunciar',
  titles: {
    user: 'Denunciar esta pessoa',
    moment: 'Denunciar este Momento',
    comment: 'Denunciar este comentário',
    message: 'Denunciar esta mensagem',
  },
  description: 'Qual é o problema? A pessoa não saberá quem denunciou.',
  reasons: {
    spam: 'Spam',
    scam: 'Golpe ou fraude',
    harassment: 'Assédio ou ódio',
    inappropriate: 'Nudez ou violência',
    impersonation: 'Conta falsa',
    other: 'Outro motivo',
  },
  includeText: 'Enviar o texto da mensagem',
  includeTextHint:
    'A equipe de análise só lê este texto. O resto da conversa continua criptografado.',
  details: 'Detalhes (opcional)',
  send: 'Enviar denúncia',
  sent: 'Obrigado. Vamos analisar.',
};
