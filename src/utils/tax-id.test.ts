import { formatTaxId, isValidTaxId } from './tax-id';

it.each([
  '529.982.247-25',
  '52998224725',
  ' 529 982 247 25 ',
  '11.222.333/0001-81',
  '11222333000181',
  '12.ABC.345/01DE-35',
  '12abc34501de35',
])('accepts %p', (text) => {
  expect(isValidTaxId(text)).toBe(true);
});

it.each([
  '',
  '111.111.111-11',
  '529.982.247-26',
  '529.982.247-2',
  'A529.982.247-25',
  '00.000.000/0000-00',
  '12.ABC.345/01DE-36',
  '11.222.333/0001-81!',
])('rejects %p', (text) => {
  expect(isValidTaxId(text)).toBe(false);
});

it.each([
  ['52998224725', '529.982.247-25'],
  ['***982247**', '***.982.247-**'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['529 98', '529 98'],
])('formats %p as %p', (text, expectedText) => {
  expect(formatTaxId(text)).toBe(expectedText);
});
