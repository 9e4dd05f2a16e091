const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the results of other `html` templates.
 * An array is concatenated. False, null and undefined render nothing.
 */
export function html(strings, ...values) {
  return new Markup(String.raw({raw: strings}, ...values.map(renderValue)));
}
