const path = require('node:path');

const { darkColors, lightColors, radii } = require('./src/common/theme/tokens');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const mapTokens = (tokens, createEntry) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => createEntry(toKebabCase(name), value)),
  );

const createVariables = (colors) => mapTokens(colors, (name, value) => [`--color-${name}`, value]);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapTokens(lightColors, (name) => [name, `var(--color-${name})`]),
      borderRadius: mapTokens(radii, (name, value) => [name, `${value}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(darkColors) },
      }),
  ],
};
