import type { Catalog } from '@/i18n/en';

export const review: Catalog['review'] = {
  title: 'Análise',
  pending: 'Pendente',
  recordingNotice: 'Cada visualização e decisão fica registrada.',
  offline: 'Você está sem internet. As filas podem estar desatualizadas.',
  sections: {
    identities: 'Identidades',
    stores: 'Lojas',
    refunds: 'Reembolsos',
    reports: 'Denúncias',
    history: 'Histórico',
  },
  signIn: {
    title: 'Console de análise',
    description: 'Para a equipe do Ciranda. Entre com a sua conta.',
  },
  queue: {
    order: 'Mais antigos primeiro',
    waiting: 'Aguardando há {{time}}',
    emptyTitle: 'Tudo em dia',
  },
  decision: {
    reason: 'Motivo',
    reasonRequired: 'Escreva um motivo.',
  },
  files: {
    enlarge: 'Ampliar: {{label}}',
    zoomIn: 'Aumentar o zoom',
    zoomOut: 'Diminuir o zoom',
    rotate: 'Girar',
  },
  identity: {
    empty: 'Novos pedidos de verificação aparecerão aqui.',
    joined: 'entrou em {{date}}',
    attempt_one: 'primeiro pedido',
    attempt_other: '{{count}}º pedido',
    previousReasons: 'Recusas anteriores',
    approve: {
      label: 'Aprovar',
      title: 'Verificar {{name}}?',
      description: 'O selo e os limites maiores da carteira valem na hora.',
      confirm: 'Aprovar pedido',
      done: 'Identidade de {{name}} verificada.',
    },
    reject: {
      label: 'Recusar…',
      title: 'Recusar o pedido de {{name}}?',
      description:
        'A pessoa lerá o motivo e poderá tentar de novo em 24 horas.',
      confirm: 'Recusar pedido',
      done: 'Pedido de {{name}} recusado.',
    },
    reasons: {
      unreadable: {
        label: 'Ilegível',
        text: 'Não conseguimos ler um dos documentos. Envie uma foto nítida e com boa luz.',
      },
      face: {
        label: 'Rosto diferente',
        text: 'A selfie não corresponde à foto do documento.',
      },
      name: {
        label: 'Nome diferente',
        text: 'Os nomes nos documentos e no perfil não correspondem.',
      },
      outdated: {
        label: 'Desatualizado',
        text: 'O comprovante de residência tem mais de 90 dias.',
      },
    },
  },
  report: {
    empty: 'Novas denúncias aparecerão aqui.',
    count_one: 'primeira denúncia',
    count_other: '{{count}} denúncias',
    targets: {
      user: 'Perfil denunciado',
      moment: 'Momento denunciado',
      comment: 'Comentário denunciado',
      message: 'Mensagem denunciada',
    },
    contents: {
      user: 'a foto do perfil',
      moment: 'o Momento',
      comment: 'o comentário',
      message: 'a mensagem',
    },
    noText: 'Sem texto.',
    noDetails: 'Sem detalhes.',
    messageNote:
      'Enviado por quem denunciou. As mensagens são criptografadas, então o Ciranda não pode confirmar o texto.',
    file: 'Arquivo {{number}}',
    reporter: 'Denúncia de {{name}} (@{{username}})',
    decisions: {
      dismiss: {
        label: 'Arquivar',
        title: 'Arquivar esta denúncia?',
        description: 'A conta e o conteúdo continuam como estão.',
        confirm: 'Arquivar denúncia',
        done: 'Denúncia arquivada.',
      },
      remove_content: {
        label: 'Remover…',
        title: 'Remover {{content}}?',
        description:
          'Isso apaga o conteúdo para todos e não pode ser desfeito.',
        confirm: 'Remover conteúdo',
        done: 'Conteúdo removido.',
      },
      suspend_account: {
        label: 'Suspender…',
        title: 'Suspender {{name}}?',
        description:
          'Isso encerra as sessões, impede novos acessos e remove {{content}}. Você pode reativar a conta pelo Histórico.',
        confirm: 'Suspender conta',
        done: 'Conta suspensa.',
      },
    },
  },
  reinstate: {
    label: 'Reativar…',
    title: 'Reativar {{name}}?',
    description:
      'A pessoa poderá entrar de novo. O conteúdo removido não volta.',
    confirm: 'Reativar conta',
    done: '{{name}} pode entrar de novo.',
  },
  history: {
    decisions: 'Decisões',
    views: 'Visualizações',
    emptyTitle: 'Nada por aqui ainda',
    actions: {
      selfie_viewed: 'Selfie vista',
      residence_document_viewed: 'Comprovante visto',
      id_document_viewed: 'Documento visto',
      verification_approved: 'Identidade aprovada',
      verification_rejected: 'Identidade recusada',
      report_dismissed: 'Denúncia arquivada',
      content_removed: 'Conteúdo removido',
      account_suspended: 'Conta suspensa',
      account_reinstated: 'Conta reativada',
      store_approved: 'Loja aprovada',
      store_rejected: 'Loja recusada',
      store_suspended: 'Loja suspensa',
      refund_approved: 'Reembolso aprovado',
      refund_denied: 'Reembolso negado',
    },
  },
};
