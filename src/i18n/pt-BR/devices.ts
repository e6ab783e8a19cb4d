import type { Catalog } from '@/i18n/en';

export const devices: Catalog['devices'] = {
  title: 'Aparelhos',
  phoneIntroduction:
    'Use o Ciranda no computador: abra {{host}} no navegador e leia o código.',
  desktopIntroduction:
    'Para conectar outro computador, abra Eu > Aparelhos no seu celular.',
  thisDevice: 'Este aparelho',
  otherDevices: 'Outros aparelhos',
  footer: 'Não reconhece algum? Remova-o e troque sua senha.',
  activeNow: 'Ativo agora',
  lastActive: 'Último acesso: {{time}}',
  signedOut: 'Desconectado. Último acesso: {{time}}',
  removeLabel: 'Remover {{name}}',
  removeTitle: 'Remover {{name}}?',
  removeDesktopDescription:
    'Ele será desconectado agora, e as conversas salvas nele serão apagadas.',
  removePhoneDescription:
    'Ele será desconectado agora. Se você entrar nele de novo, as mensagens antigas não estarão lá.',
  removed: 'Aparelho removido.',
  link: {
    title: 'Conectar aparelho',
    hint: 'Aponte a câmera para o código na tela do computador.',
    checking: 'Conferindo o código…',
    permissionDescription:
      'O Ciranda usa a câmera para ler o código no computador. Nada é gravado.',
    confirmTitle: 'Conectar {{name}}?',
    confirmDescription:
      'Este computador poderá ler e enviar suas mensagens e usar sua carteira.',
    scamWarning:
      'Só conecte um computador que esteja na sua frente. Nunca leia um código que alguém enviou para você.',
    transferTitle: 'Transferir histórico',
    transferDescription:
      'Mensagens e mídias antigas, com criptografia de ponta a ponta.',
    confirm: 'Conectar',
    linked: 'Aparelho conectado.',
    errorTitle: 'Esse código não funcionou',
    scanAgain: 'Ler de novo',
  },
  transfer: {
    title: 'Transferindo o histórico',
    hint: 'Deixe o Ciranda aberto no celular. Se você sair, a transferência continua quando voltar.',
  },
};
