const { colors, fontFamilies, fontSizes, radii } = require('./src/theme/tokens');

const { MAX_CONTENT_WIDTH } = require('./src/theme/layout');

const toPixels = (value) => `${value}px`;

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

module.exports = {
  content: [
    './src/{app,screens,components,platform}/**/*.{ts,tsx}',
    './dev/**/*.tsx',
    '!./**/*.test.{ts,tsx}',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: mapValues(radii, toPixels),
      maxWidth: { content: toPixels(MAX_CONTENT_WIDTH) },
      fontFamily: fontFamilies,
      fontSize: mapValues(fontSizes, ({ size, lineHeight }) => [size, lineHeight].map(toPixels)),
    },
  },
};
