// A webpack loader that converts a TTF font to a WOFF2 subset.
const fs = require('node:fs');
const path = require('node:path');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../js');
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

/** Returns the code point of each icon whose name is a string literal in the app's source. */
function listIconCodePoints() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [])
    .filter((name) => Object.hasOwn(glyphMap, name))
    .map((name) => glyphMap[name]);
}

module.exports = function loadFontSubset(font) {
  const isIconFont = path.basename(this.resourcePath) === 'MaterialDesignIcons.ttf';
  if (isIconFont) {
    this.addContextDependency(SOURCE_DIRECTORY);
  }
  const codePoints = isIconFont ? listIconCodePoints() : listTextCodePoints();
  return subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
};
module.exports.raw = true;
