// A webpack loader that converts a TTF font to a WOFF2 subset.
const path = require('node:path');
const subsetFont = require('subset-font');
const {loadUsedGlyphs} = require('./usedGlyphs');

// Latin, Latin Extended-A, punctuation, arrows and the minus sign. The browser draws other text in a system font.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

function listTextCodePoints() {
  return TEXT_RANGES.flatMap(([first, last]) => Array.from({length: last - first + 1}, (_, index) => first + index));
}

module.exports = function loadFontSubset(font) {
  const isIconFont = path.basename(this.resourcePath) === 'MaterialDesignIcons.ttf';
  const codePoints = isIconFont ? Object.values(loadUsedGlyphs(this)) : listTextCodePoints();
  return subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
};
module.exports.raw = true;
