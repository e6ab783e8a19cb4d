import { getInitials } from './initials';

it.each([
  ['Ana Souza', 'AS'],
  ['maria da silva costa', 'MC'],
  ['  Érica  ', 'É'],
  ['Bruno 🌊', 'B'],
  ['🌊', '🌊'],
])('abbreviates %j to %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
