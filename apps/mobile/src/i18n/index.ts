export { applyLanguagePreference, languageOptions } from './language';
export {
  getTranslator,
  useTranslation,
  type Translate,
  type TranslationKey,
  type Translator,
} from './translator';
