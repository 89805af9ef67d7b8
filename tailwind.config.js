const { PALETTES } = require('./src/theme/palette');

module.exports = {
  content: ['./src/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // Each token is a variable that `Themed` sets, so no class needs a dark variant.
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
      ),
    },
  },
};
