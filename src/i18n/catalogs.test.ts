import { en } from './en';
import { ptBR } from './pt-BR';

/** Maps each key path to the sorted placeholders of its text. A plural form may spell out `count`. */
function listPlaceholders(entry, path = '') {
  if (typeof entry === 'string') {
    const placeholders = new Set(entry.match(/{{\w+/g));
    placeholders.delete('{{count');
    return { [path]: [...placeholders].sort() };
  }

  return Object.assign(
    {},
    ...Object.entries(entry).map(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`),
    ),
  );
}

it('uses the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(ptBR)).toEqual(listPlaceholders(en));
});
