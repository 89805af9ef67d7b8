// expo-localization.
export const locale = {};

export const getLocales = () => [locale];

export const reset = () => Object.assign(locale, { languageCode: 'en', regionCode: 'US' });
