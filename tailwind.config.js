const path = require('node:path');

const { FONT_FAMILIES, LIGHT_COLORS } = require('./src/styles/tokens');

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24];

// Text is sized in rem and spacing in px, so that the browser's text size scales text alone, as a phone's does.
function defineFontSize(sizePoints, lineHeightPoints) {
  return [`${sizePoints / 16}rem`, `${lineHeightPoints / 16}rem`];
}

module.exports = {
  content: ['app', 'src/components', 'src/screens'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(Object.keys(LIGHT_COLORS).map((role) => [role, `var(--${role})`])),
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { badge: '6px', chip: '10px', card: '12px', bar: '25px', full: '999px' },
    fontSize: {
      // In px: bars have no room to grow, so their text is capped by maxFontSizeMultiplier.
      barTitle: ['20px', '26px'],
      barLabel: ['12px', '16px'],
      footnote: defineFontSize(12, 16),
      caption: defineFontSize(13, 18),
      label: defineFontSize(15, 20),
      body: defineFontSize(16, 22),
      heading: defineFontSize(17, 23),
      title: defineFontSize(20, 26),
      display: defineFontSize(28, 34),
      readingSmall: defineFontSize(15, 23),
      readingMedium: defineFontSize(17, 26),
      readingLarge: defineFontSize(20, 30),
      readingExtraLarge: defineFontSize(23, 34),
    },
    extend: {
      fontFamily: {
        regular: [FONT_FAMILIES.regular],
        strong: [FONT_FAMILIES.strong],
        heavy: [FONT_FAMILIES.heavy],
      },
    },
  },
};
