import type { Catalog } from '@/i18n/en';

export const verification: Catalog['verification'] = {
  title: 'Verificar identidade',
  privacy:
    'Só nossa equipe de análise vê estes arquivos. Eles são apagados 30 dias após a decisão.',
  choosePdf: 'Escolher um PDF',
  card: {
    none: {
      title: 'Verificar identidade',
      description: 'Ganhe um selo e envie até R$ 20.000 por dia.',
    },
    pending: {
      title: 'Verificação em análise',
      description: 'Avisaremos assim que terminar.',
    },
    verified: {
      title: 'Identidade verificada',
      description: 'Você pode enviar até R$ 20.000 por dia.',
    },
    rejected: {
      title: 'Verificação não aprovada',
      description: 'Veja o motivo e quando tentar de novo.',
    },
  },
  intro: {
    title: 'Mostre que é você',
    description:
      'Você precisa de uma selfie, um comprovante de residência, um documento e uns 3 minutos.',
    start: 'Começar',
  },
  benefits: {
    badge: {
      title: 'Selo de verificação',
      description: 'Pessoas e lojas sabem quem você é.',
    },
    sending: {
      title: 'Envie até R$ 20.000 por dia',
      description: 'Em vez de R$ 1.000.',
    },
    receiving: {
      title: 'Receba sem limite',
      description: 'Em vez de R$ 2.000 por mês.',
    },
  },
  cameraDenied: {
    title: 'Precisamos da sua câmera',
    description:
      'Uma selfie tirada na hora mostra que os documentos são seus. Só nossa equipe de análise pode vê-la. Permita o acesso à câmera nos Ajustes para continuar.',
  },
  steps: {
    selfie: {
      label: 'Selfie',
      name: 'Selfie',
      title: 'Tire uma selfie agora',
      description: 'Vamos compará-la com a foto do seu documento.',
      previewTitle: 'Seu rosto está nítido?',
      firstTip: 'O rosto inteiro aparece na foto',
      secondTip: 'Boa luz, sem sombras',
      thirdTip: 'Sem óculos escuros, boné ou máscara',
      add: 'Tirar selfie',
      replace: 'Tirar outra',
    },
    residence: {
      label: 'Residência',
      name: 'Comprovante de residência',
      title: 'Envie um comprovante de residência',
      description: 'Conta de luz, água ou extrato bancário, em foto ou PDF.',
      previewTitle: 'Dá para ler tudo?',
      firstTip: 'Mostra seu nome e endereço',
      secondTip: 'Dos últimos 90 dias',
      thirdTip: 'Página inteira e sem senha',
      add: 'Adicionar comprovante',
      replace: 'Trocar',
    },
    id: {
      label: 'Documento',
      name: 'Documento de identidade',
      title: 'Envie seu documento',
      description: 'CIN, RG, CNH ou passaporte, em foto ou PDF.',
      previewTitle: 'Dá para ler tudo?',
      firstTip: 'Mostra sua foto e seu nome completo',
      secondTip: 'Os quatro cantos aparecem',
      thirdTip: 'Sem reflexo e fora do plástico',
      add: 'Adicionar documento',
      replace: 'Trocar',
    },
  },
  submit: {
    title: 'Tudo pronto',
    description:
      'Alguém da nossa equipe vai conferir. Toque em um item para trocá-lo.',
    photo: 'Foto',
    action: 'Enviar para análise',
    progress: 'Enviando… {{percent}}%',
    progressLabel: 'Progresso do envio',
    offline: 'Você está sem internet. Envie quando voltar.',
  },
  pending: {
    title: 'Estamos conferindo',
    description:
      'Pode continuar usando o Ciranda. Avisaremos assim que houver uma decisão.',
    submitted: 'Documentos enviados',
    status: 'Pendente',
  },
  verified: {
    title: 'Identidade verificada',
    description: 'Seu selo e seus novos limites já estão valendo.',
  },
  rejected: {
    title: 'Não foi possível verificar',
    description:
      'Sua conta continua igual, e você pode enviar novos documentos.',
    reason: 'O que a análise apontou',
    wait: 'Você poderá tentar de novo em {{time}}.',
    resubmit: 'Tentar de novo',
  },
};
