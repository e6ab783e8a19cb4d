import type { Catalog } from '@/i18n/en';

export const paymentMethods: Catalog['paymentMethods'] = {
  title: 'Cartões e contas',
  name: '{{label}} final {{last4}}',
  default: 'Padrão',
  makeDefault: 'Definir como padrão',
  removeTitle: 'Remover {{name}}?',
  removeDescription:
    'Você não poderá mais usar esta forma de pagamento. Reembolsos de compras anteriores continuam chegando nela.',
  emptyTitle: 'Nenhum cartão ou conta',
  emptyDescription:
    'Cadastre um cartão para adicionar dinheiro e comprar, ou uma conta bancária para também sacar.',
  privacy:
    'O Ciranda guarda só os quatro últimos dígitos, nunca o número completo.',
  card: {
    kind: 'Cartão',
    default: 'Cartão padrão',
    add: 'Adicionar cartão',
    save: 'Salvar cartão',
    added: 'Cartão adicionado',
    holderName: 'Nome no cartão',
  },
  bank_account: {
    kind: 'Conta bancária',
    default: 'Conta bancária padrão',
    add: 'Adicionar conta',
    save: 'Salvar conta',
    added: 'Conta adicionada',
    holderName: 'Titular da conta',
  },
  holderNameRequired: 'Digite o nome do titular.',
  number: 'Número do cartão',
  numberError: {
    invalid: 'Este número de cartão não está certo. Confira os dígitos.',
    unsupported: 'Não aceitamos esta bandeira. Tente Visa, Mastercard ou Elo.',
  },
  expiry: 'Validade',
  expiryPlaceholder: 'MM/AA',
  expiryError: {
    invalid: 'Digite o mês e o ano.',
    expired: 'Este cartão venceu.',
  },
  securityCode: 'CVV',
  securityCodeError: 'Digite os {{count}} dígitos.',
  bank: 'Banco',
  chooseBank: 'Escolha o banco',
  bankHint: 'Se o seu não aparecer, digite o código de 3 dígitos.',
  otherBank: 'Banco {{code}}',
  bankRequired: 'Escolha o seu banco.',
  branch: 'Agência',
  branchError: 'Digite até 4 dígitos, como 0001 ou 1234-5.',
  accountNumber: 'Conta com dígito',
  accountNumberError: 'Digite o número e o dígito, como 12345-6 ou 12345-X.',
};
