import type { Catalog } from '@/i18n/en';

export const chatInfo: Catalog['chatInfo'] = {
  directTitle: 'Dados da conversa',
  groupTitle: 'Dados do grupo',
  mute: 'Silenciar notificações',
  viewProfile: 'Ver perfil',
  block: 'Bloquear {{name}}',
  unblock: 'Desbloquear {{name}}',
  encryptionFooter:
    'As mensagens desta conversa têm criptografia de ponta a ponta. Só quem participa pode ler.',
  group: {
    rename: 'Mudar nome do grupo',
    subtitle: 'Grupo com criptografia de ponta a ponta',
    photo: 'Foto do grupo',
    changePhoto: 'Mudar foto do grupo',
    removePhoto: 'Remover foto do grupo',
    addMembers: 'Adicionar participantes',
    add: 'Adicionar ao grupo',
    admin: 'Admin',
    message: 'Conversar com {{name}}',
    promote: 'Tornar admin',
    promoteTitle: 'Tornar {{name}} admin?',
    promoteDescription:
      'Admins podem mudar o nome do grupo e adicionar ou remover qualquer pessoa. Não dá para desfazer.',
    remove: 'Remover do grupo',
    removeTitle: 'Remover {{name}}?',
    removeDescription:
      'A pessoa fica com as mensagens que já tem, mas não lê nem envia novas.',
    leave: 'Sair do grupo',
    leaveTitle: 'Sair de {{name}}?',
    leaveDescription:
      'Você fica com as mensagens que já tem, mas não lê nem envia novas. Só um admin pode adicionar você de volta.',
    leaveAsLastAdmin:
      'Só você é admin, então quem está há mais tempo no grupo assume. Você não vai ler nem enviar novas mensagens.',
    notMember: 'Você não está mais neste grupo.',
  },
  message: {
    title: 'Dados da mensagem',
    sentAt: 'Enviada em {{date}}',
    read: 'Lida por',
    delivered: 'Entregue a',
    sent: 'Aguardando entrega',
    noRecipientsTitle: 'Nenhum destinatário',
    noRecipients: 'Ninguém mais nesta conversa pode ler esta mensagem.',
  },
  safetyNumber: {
    title: 'Nº de segurança',
    description:
      'Compare estes números com os que {{name}} vê, pessoalmente ou em uma chamada. Se forem iguais, ninguém mais pode ler suas mensagens.',
    changes: 'O número muda quando um de vocês adiciona ou remove um aparelho.',
    copy: 'Copiar número',
    copied: 'Número copiado',
  },
};
