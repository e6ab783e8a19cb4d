import type { StoreCategory } from '@/services/stores/types';

/** `photos` and `logo` name files in `photos/`. */
export interface SampleProduct {
  title: string;
  description: string;
  priceCents: number;
  stock: number;
  photos: string[];
  isService?: boolean;
}

export interface SampleStore {
  name: string;
  taxId: string;
  category: StoreCategory;
  logo: string;
  discountPercent: number;
}

export const SAMPLE_STORES = {
  cafe: {
    name: 'Café da Serra',
    taxId: '11.222.333/0001-81',
    category: 'food',
    logo: 'coffee-cup',
    discountPercent: 10,
  },
  garden: {
    name: 'Verde Vivo',
    taxId: '12.ABC.345/01DE-35',
    category: 'home',
    logo: 'cactus',
    discountPercent: 5,
  },
  fashion: {
    name: 'Ateliê Maré',
    taxId: '11.444.777/0001-61',
    category: 'fashion',
    logo: 'tote-bag',
    discountPercent: 15,
  },
  workshop: {
    name: 'Pedal do Diego',
    taxId: '529.982.247-25',
    category: 'services',
    logo: 'bicycle',
    discountPercent: 0,
  },
  soap: {
    name: 'Sabonetes da Vó',
    taxId: '111.444.777-35',
    category: 'beauty',
    logo: 'soap',
    discountPercent: 0,
  },
} satisfies Record<string, SampleStore>;

export const SAMPLE_PRODUCTS = {
  coffee: {
    title: 'Café em grãos, 500 g',
    description:
      'Torra média da Mantiqueira, com notas de caramelo e laranja. Torrado toda segunda.',
    priceCents: 4555,
    stock: 9,
    photos: ['coffee-cup', 'coffee-bag', 'coffee-beans'],
  },
  groundCoffee: {
    title: 'Café moído, 250 g',
    description: 'Moagem fina, no ponto para o coador de pano.',
    priceCents: 2690,
    stock: 40,
    photos: ['coffee-bag'],
  },
  mokaPot: {
    title: 'Cafeteira italiana',
    description: 'Alumínio esmaltado. Rende seis xícaras.',
    priceCents: 12_900,
    stock: 12,
    photos: ['moka-pot'],
  },
  cheeseBread: {
    title: 'Pão de queijo, 1 kg',
    description:
      'Congelado, com queijo da Canastra. Fica pronto em 25 minutos.',
    priceCents: 3100,
    stock: 25,
    photos: ['cheese-bread'],
  },
  honey: {
    title: 'Mel silvestre, 300 g',
    description: 'Colhido nas floradas do cafezal.',
    priceCents: 3400,
    stock: 0,
    photos: ['honey'],
  },
  agave: {
    title: 'Agave no vaso de barro',
    description: 'Gosta de sol e de pouca água. Cerca de 40 cm.',
    priceCents: 7900,
    stock: 8,
    photos: ['agave'],
  },
  cactus: {
    title: 'Mandacaru em flor',
    description: 'Regue a cada quinze dias.',
    priceCents: 4200,
    stock: 2,
    photos: ['cactus'],
  },
  flowers: {
    title: 'Arranjo do campo',
    description: 'Flores da estação em vaso de cerâmica.',
    priceCents: 9500,
    stock: 15,
    photos: ['flowers'],
  },
  wateringCan: {
    title: 'Regador, 3 litros',
    description: 'Aço pintado, com bico removível.',
    priceCents: 5890,
    stock: 20,
    photos: ['watering-can'],
  },
  dress: {
    title: 'Vestido de poá',
    description: 'Algodão leve, tamanho único, costurado à mão.',
    priceCents: 18_900,
    stock: 6,
    photos: ['dress'],
  },
  toteBag: {
    title: 'Bolsa Pôr do Sol',
    description: 'Lona crua com estampa em serigrafia.',
    priceCents: 6500,
    stock: 18,
    photos: ['tote-bag'],
  },
  strawHat: {
    title: 'Chapéu de palha',
    description: 'Aba larga, trançado em carnaúba.',
    priceCents: 8400,
    stock: 10,
    photos: ['straw-hat'],
  },
  bicycleService: {
    title: 'Revisão completa',
    description: 'Freios, câmbio, rodas e lubrificação. Fica pronta em um dia.',
    priceCents: 12_000,
    stock: 30,
    photos: ['bicycle'],
    isService: true,
  },
} satisfies Record<string, SampleProduct>;
