// expo-localization.
export const locale = {};
export const calendar = {};

export const getLocales = () => [locale];
export const getCalendars = () => [calendar];

export const reset = () => {
  Object.assign(locale, { languageCode: 'en', regionCode: 'US' });
  calendar.uses24hourClock = true;
};
