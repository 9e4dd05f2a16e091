// A webpack loader that limits the icon set's glyph map to the icons of the font subset.
const {loadUsedGlyphs} = require('./usedGlyphs');

module.exports = function loadGlyphMapSubset() {
  return JSON.stringify(loadUsedGlyphs(this));
};
