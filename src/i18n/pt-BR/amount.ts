import type { Catalog } from '@/i18n/en';

export const amount: Catalog['amount'] = {
  label: 'Valor',
  required: 'Digite um valor.',
  malformed: 'Digite o valor em números, como {{example}}.',
  too_many_decimals: 'Use no máximo duas casas decimais, como {{example}}.',
  tooSmall: 'O valor mínimo é {{amount}}.',
  tooLarge: 'O valor máximo é {{amount}}.',
};
