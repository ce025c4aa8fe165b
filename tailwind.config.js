const { colors, fontFamilies, fontSizes, radii } = require('./src/theme/tokens');

const toPixels = (value) => `${value}px`;

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

module.exports = {
  content: ['./src/**/*.tsx', './dev/**/*.tsx', '!./**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: mapValues(radii, toPixels),
      fontFamily: fontFamilies,
      fontSize: mapValues(fontSizes, ({ size, lineHeight }) => [size, lineHeight].map(toPixels)),
    },
  },
};
