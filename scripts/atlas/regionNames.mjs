// The names that people put after a town: its country, and in the United States its state.

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'ru'];

const EVERYDAY_NAMES = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

export const US_STATES = Object.fromEntries(
  `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
  DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
  IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
  MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana,
  NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
  NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania,
  RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont,
  VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`
    .split(/,\s+/)
    .map((state) => [state.slice(0, 2), state.slice(3)]),
);

export const countryName = (code, language = 'en') =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code);

export const regionNames = (country, state) => {
  const ownLanguage = new Intl.Locale('und', { region: country }).maximize().language;
  return [
    country,
    ...[...LANGUAGES, ownLanguage].map((language) => countryName(country, language)),
    ...(EVERYDAY_NAMES[country] ?? []),
    ...(state ? [state, US_STATES[state]] : []),
  ];
};
