import { ApiError } from '@/services/api/api-error';

import { getErrorMessage } from './error-message';
import {
  formatDayLabel,
  formatDuration,
  formatListTimestamp,
  formatTimeAgo,
} from './format-date';
import { i18n, selectLanguage } from './i18n';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-11T15:00') }));

afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

it.each([
  [['pt'], 'pt-BR'],
  [['es', 'pt', 'en'], 'pt-BR'],
  [['en', 'pt'], 'en'],
  [['de'], 'en'],
])('selects for device languages %j the catalog %s', (codes, expected) => {
  const locales = codes.map((languageCode) => ({ languageCode }));

  expect(selectLanguage(locales)).toBe(expected);
});

it.each([
  ['en', '2026-03-11T00:01', 'Today'],
  ['en', '2026-03-10T23:59', 'Yesterday'],
  ['en', '2026-03-05T12:00', 'Thursday'],
  ['en', '2026-03-04T12:00', 'March 4'],
  ['en', '2025-12-31T12:00', 'Dec 31, 2025'],
  ['pt-BR', '2026-03-09T12:00', 'Segunda-feira'],
  ['pt-BR', '2026-03-04T12:00', '4 de março'],
])('labels in %s the day %s as %j', async (language, date, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDayLabel(date)).toBe(expected);
});

it.each([
  ['pt-BR', '2026-03-11T14:05', '14:05'],
  ['en', '2026-03-06T12:00', 'Fri'],
  ['pt-BR', '2026-03-06T12:00', 'Sexta'],
  ['pt-BR', '2026-02-01T12:00', '01/02/2026'],
])('lists in %s the time %s as %j', async (language, date, expected) => {
  await i18n.changeLanguage(language);

  expect(formatListTimestamp(date)).toBe(expected);
});

it.each([
  ['2026-03-11T17:00', 'Just now'],
  ['2026-03-11T14:48', '12 min ago'],
  ['2026-03-11T12:30', '2 h ago'],
  ['2026-03-10T09:00', 'Yesterday'],
])('describes the age of %s as %j', (date, expected) => {
  expect(formatTimeAgo(date)).toBe(expected);
});

it.each([
  [42, '0:42'],
  [728.9, '12:08'],
  [3723, '1:02:03'],
])('formats %d seconds as %j', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it('translates the wait time of a rate limit', async () => {
  await i18n.changeLanguage('pt-BR');
  const error = new ApiError({
    code: 'too_many_attempts',
    message: 'Attempt limit reached',
    details: { retryAfterSeconds: 42 },
  });

  expect(getErrorMessage(error)).toBe(
    'Muitas tentativas. Tente de novo em 42 segundos.',
  );
});

it('does not show the technical message of an unknown error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong on our side. Please try again.',
  );
});
