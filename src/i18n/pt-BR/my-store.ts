import type { Catalog } from '@/i18n/en';

export const myStore: Catalog['myStore'] = {
  title: 'Minha loja',
  viewStore: 'Mostra sua loja como os clientes a veem',
  discount_zero: 'Sem desconto',
  discount_one: '{{count}}% de desconto',
  discount_other: '{{count}}% de desconto',
  status: {
    pending: 'Em análise',
    approved: 'Aprovada',
    rejected: 'Não aprovada',
    suspended: 'Suspensa',
  },
  suspended:
    'Sua loja está oculta para os clientes, mas você ainda pode concluir os pedidos em aberto. Motivo: {{reason}}',
  registration: {
    none: {
      title: 'Venda na Ciranda',
      description: 'Ofereça produtos e serviços para quem já está por aqui.',
      action: 'Cadastrar minha loja',
    },
    pending: {
      title: 'Estamos analisando sua loja',
      description:
        'Ela fica oculta até ser aprovada. Avisamos assim que houver uma resposta.',
      action: 'Editar dados',
    },
    rejected: {
      title: 'Sua loja não foi aprovada',
      description: 'Corrija o que a equipe apontou e envie de novo.',
      action: 'Corrigir e reenviar',
    },
  },
  benefits: {
    catalog: {
      title: 'Seu catálogo',
      description: 'Fotos, preços e estoque em um só lugar.',
    },
    discount: {
      title: 'Seu desconto',
      description: 'Destaque-se com até 50% off no app.',
    },
    payment: {
      title: 'Pago antes do envio',
      description: 'Guardamos o dinheiro e liberamos 7 dias após a entrega.',
    },
  },
  register: {
    title: 'Cadastrar loja',
    submit: 'Enviar para análise',
    submitted: 'Enviado para análise',
  },
  fields: {
    name: 'Nome do negócio',
    taxId: 'CNPJ ou CPF',
    taxIdHint: 'Os clientes veem seu CNPJ, ou parte do seu CPF.',
    category: 'Categoria',
    addLogo: 'Adicionar logo',
    changeLogo: 'Trocar logo',
  },
  settings: {
    title: 'Ajustes da loja',
    discount: 'Desconto no app',
    discountHint: 'De 0 a {{maxPercent}}%, em todo pedido novo.',
    saved: 'Loja atualizada',
  },
  sales: { heldCents: 'A receber', paidThisMonthCents: 'Pago este mês' },
  filters: {
    to_ship: 'A enviar',
    refund_requested: 'Reembolsos',
    shipped: 'Enviados',
    done: 'Finalizados',
  },
  orders: {
    title: 'Pedidos',
    emptyTitle: 'Nenhum pedido ainda',
    noMatches: 'Nenhum pedido aqui',
    emptyDescription: 'Os pedidos novos aparecem assim que são pagos.',
  },
  products: {
    title: 'Produtos',
    emptyTitle: 'Adicione seu primeiro produto',
    emptyDescription: 'Basta uma boa foto e um nome claro.',
  },
  product: {
    add: 'Adicionar produto',
    newTitle: 'Novo produto',
    editTitle: 'Editar produto',
    saved: 'Produto salvo',
    hidden: 'Oculto',
    addPhotos: 'Adicionar fotos',
    photosHint:
      'Até {{maxCount}} fotos. Toque em uma para remover ou usar como capa.',
    photoMenu: 'Foto',
    cover: 'Capa',
    makeCover: 'Usar como capa',
    title: 'Nome',
    price: 'Preço',
    stock: 'Estoque',
    description: 'Descrição (opcional)',
    isActive: {
      title: 'À venda',
      description: 'Desative para ocultar dos clientes.',
    },
    isService: {
      title: 'É um serviço',
      description: 'O cliente não precisa informar endereço.',
    },
  },
};
