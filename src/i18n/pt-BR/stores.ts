import type { Catalog } from '@/i18n/en';

export const stores: Catalog['stores'] = {
  search: 'Buscar lojas',
  browse: 'Ver lojas',
  all: 'Tudo',
  categories: {
    food: 'Comida',
    home: 'Casa',
    fashion: 'Moda',
    beauty: 'Beleza',
    electronics: 'Eletrônicos',
    services: 'Serviços',
    other: 'Outros',
  },
  productCount_one: '{{count}} produto',
  productCount_other: '{{count}} produtos',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} itens',
  discount: '{{percent}}% off no app',
  fullPrice: 'Preço cheio {{amount}}',
  inStock_one: '{{count}} em estoque',
  inStock_other: '{{count}} em estoque',
  lowStock_one: 'Só resta {{count}}',
  lowStock_other: 'Só restam {{count}}',
  outOfStock: 'Esgotado',
  messageStore: 'Falar com a loja',
  empty: {
    title: 'Ainda não há lojas',
    description:
      'As lojas aparecem aqui assim que são aprovadas. A sua pode ser a primeira.',
    action: 'Abrir uma loja',
  },
  noMatches: {
    title: 'Nenhuma loja encontrada',
    description: 'Tente outro nome, produto ou categoria.',
    action: 'Ver todas as lojas',
  },
  noProducts: {
    title: 'As prateleiras ainda estão vazias',
    description: 'Esta loja ainda não adicionou produtos. Volte em breve.',
  },
  unavailable: {
    store: {
      title: 'Esta loja não está disponível',
      description:
        'Ela pode ter fechado. Os pedidos que você já fez continuam valendo.',
    },
    product: {
      title: 'Este produto não está disponível',
      description: 'A loja pode ter deixado de vendê-lo.',
    },
    cart: {
      title: 'Seu carrinho está vazio',
      description: 'Escolha algo de que gostou e ele fica esperando aqui.',
    },
    orders: {
      title: 'Nenhum pedido ainda',
      description: 'Acompanhe aqui tudo o que comprar, do pagamento à entrega.',
    },
  },
  product: {
    photo: 'Foto {{number}} de {{total}}',
    service: 'Serviço, sem entrega',
    addToCart: 'Adicionar',
  },
  quantity: {
    value: 'Quantidade: {{quantity}}',
    increase: 'Aumentar {{title}}',
    decrease: 'Diminuir {{title}}',
    remove: 'Remover {{title}}',
  },
  validation: {
    required: 'Preencha aqui.',
    integer: 'Digite um número inteiro de 0 a {{max, number}}.',
    logo: 'Adicione seu logo ou uma foto da loja.',
    category: 'Escolha uma categoria.',
    name: 'Digite um nome com pelo menos 2 caracteres.',
    taxId: 'Este CPF ou CNPJ não é válido. Confira cada caractere.',
    photos: 'Adicione pelo menos uma foto.',
    title: 'Dê um nome ao produto.',
    reason: 'Conte em poucas palavras o que aconteceu.',
    postalCode: 'O CEP tem 8 dígitos, como 01310-100.',
    state: 'Use 2 letras, como SP.',
  },
};
