import { createInstance } from 'i18next';
import { initReactI18next, useTranslation as useI18next } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import type { Language } from '@/api/schema.gen';

import * as en from './registry.en';
import * as tr from './registry.tr';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type KeyPath<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Catalogue[Key]>}`;
}[keyof Catalogue & string];

/** A dotted path that starts with the feature's name, such as `auth.title`. */
export type TranslationKey = KeyPath<typeof en>;

export type Translate = (key: TranslationKey, values?: Record<string, unknown>) => string;

export interface Translator {
  readonly language: Language;
  readonly t: Translate;
  /** Returns the message for an `ApiError`'s code, or a generic message for any other error. */
  readonly translateError: (error: unknown) => string;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'tr',
  resources: { en: { translation: { ...en } }, tr: { translation: { ...tr } satisfies typeof en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Lists the keys that may translate `code`: each feature has the `errors` of its own endpoints. */
export function listErrorKeys(code: string): string[] {
  return Object.keys(en).map((feature) => `${feature}.errors.${code}`);
}

function createTranslator(language: Language): Translator {
  const fixedT = i18n.getFixedT(language);
  const t: Translate = (key, values = {}) => fixedT(key, values);
  return {
    language,
    t,
    translateError(error) {
      const defaultValue = t('common.unknownError');
      if (!(error instanceof ApiError)) return defaultValue;
      return fixedT(listErrorKeys(error.code), { defaultValue, replace: error.params });
    },
  };
}

const translators = { en: createTranslator('en'), tr: createTranslator('tr') };

/** Returns a translator for code that runs outside rendering, or for a fixed `language`. */
export function getTranslator(language = i18n.language): Translator {
  return language === 'en' ? translators.en : translators.tr;
}

/** Returns the translator for the app's language and re-renders when that changes. */
export function useTranslation(): Translator {
  return getTranslator(useI18next().i18n.language);
}
