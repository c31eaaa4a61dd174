import { ApiError, type ApiErrorCode } from '@/api/ApiError';

import { applyLanguagePreference } from './language';
import * as en from './registry.en';
import * as tr from './registry.tr';
import { getTranslator } from './translator';

/** Lists each placeholder of a catalogue with its key, as in `auth.resendCountdown countdown`. */
function listPlaceholders(node: unknown, key = ''): string[] {
  if (typeof node === 'string') {
    return [...new Set(node.match(/\{\{\w+/g))].map(
      (placeholder) => `${key} ${placeholder.slice(2)}`
    );
  }
  return Object.entries(node as object)
    .flatMap(([name, child]) => listPlaceholders(child, key === '' ? name : `${key}.${name}`))
    .sort();
}

afterEach(() => jest.restoreAllMocks());

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(tr)).toEqual(listPlaceholders(en));
});

test.each([
  [1, 'You are offline · 1 verification will be sent'],
  [2, 'You are offline · 2 verifications will be sent'],
])('pluralises %i without Intl.PluralRules, which Hermes lacks', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is undefined');
  });

  expect(getTranslator('en').t('common.offline.bannerWithQueue', { count })).toBe(expected);
});

test("translates an error code from its feature's catalogue", () => {
  const error = new ApiError('code_wrong', { params: { attempts_left: 2 } });

  expect(getTranslator('tr').translateError(error)).toBe('Kod hatalı. Kalan deneme hakkı: 2.');
});

test.each([new ApiError('code_from_a_newer_server' as ApiErrorCode), new Error('Internal detail')])(
  'shows a generic message for %s',
  (error) => {
    expect(getTranslator('en').translateError(error)).toBe(en.common.unknownError);
  }
);

test.each([
  ['system', 'tr', 'tr'],
  ['system', 'de', 'en'],
  ['en', 'tr', 'en'],
] as const)(
  'the setting %s on a device in %s selects %s',
  (setting, deviceLanguageCode, expected) => {
    applyLanguagePreference(setting, deviceLanguageCode);

    expect(getTranslator().language).toBe(expected);
  }
);
