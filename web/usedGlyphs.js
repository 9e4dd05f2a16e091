const fs = require('node:fs');
const path = require('node:path');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../js');

/** Returns the code point, by name, of each icon whose name is a string literal in the app's source. */
function loadUsedGlyphs(loaderContext) {
  loaderContext.addContextDependency(SOURCE_DIRECTORY);
  const names = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [])
    .filter((name) => Object.hasOwn(glyphMap, name));
  return Object.fromEntries(names.map((name) => [name, glyphMap[name]]));
}

module.exports = {loadUsedGlyphs};
