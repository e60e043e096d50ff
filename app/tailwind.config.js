const defaults = require('tailwindcss/defaultTheme');
const { colourVariable, fixedColours, maxWidths, palettes, radii, typeScale } = require('./src/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const px = (size) => `${size}px`;
const rem = (size) => `${size / 16}rem`;

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...fixedColours,
      ...mapValues(palettes.dark, (_, name) => `rgb(var(${colourVariable(name)}) / <alpha-value>)`),
    },
    // Only type is in rem, so a browser's text size enlarges the words and leaves them the room.
    fontSize: mapValues(typeScale, ([size, lineHeight]) => [rem(size), rem(lineHeight)]),
    spacing: mapValues(defaults.spacing, (size) => (size.endsWith('rem') ? px(parseFloat(size) * 16) : size)),
    extend: { borderRadius: mapValues(radii, px), maxWidth: mapValues(maxWidths, px) },
  },
};
