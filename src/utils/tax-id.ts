import { cnpj, cpf } from 'cpf-cnpj-validator';

const CPF_LENGTH = 11;

/** Other users receive a CPF with `*` in place of some digits. */
const CPF_PATTERN = /^([\d*]{3})(\d{3})(\d{3})([\d*]{2})$/;
const CNPJ_PATTERN = /^[\dA-Z]{12}\d{2}$/;

function stripMask(text: string): string {
  return text.replace(/[\s./-]/g, '').toUpperCase();
}

/** Accepts a CPF or a CNPJ, alphanumeric included, with or without its mask and in any letter case. */
export function isValidTaxId(text: string): boolean {
  const taxId = stripMask(text);

  return taxId.length === CPF_LENGTH
    ? cpf.isValid(taxId, true)
    : cnpj.isValid(taxId, true);
}

export function getTaxIdType(text: string): 'CPF' | 'CNPJ' {
  return stripMask(text).length === CPF_LENGTH ? 'CPF' : 'CNPJ';
}

/** Applies the usual mask. Text that has the shape of neither type is returned unchanged. */
export function formatTaxId(text: string): string {
  const taxId = stripMask(text);

  if (CPF_PATTERN.test(taxId)) {
    return taxId.replace(CPF_PATTERN, '$1.$2.$3-$4');
  }

  return CNPJ_PATTERN.test(taxId) ? cnpj.format(taxId) : text;
}
