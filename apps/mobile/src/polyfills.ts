// Hermes has no Intl.PluralRules, which i18next needs. Entry points import this module first.
import 'intl-pluralrules';
