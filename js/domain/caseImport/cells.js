import {FORMULA_PREFIX} from '../cases/caseCsv';
import {joinDetails} from '../text/formatting';

const PLACEHOLDER = /^(|[-–—.]+|0|n|no|none|nil|null|nan|n\/?a|false|unchecked|unknown|not applicable)$/i;
// REDCap exports a checkbox as "Procedure (choice=PPV)", and Google Forms a grid as "Procedure [PPV]".
const CHOICE_SUFFIX = /\(choice=([^()]*)\)$|\[([^[\]]*)\]$/;
const ROLE_WORD = /\b(primary|assist\w*)\b/i;

/** Returns whether `text` is blank, or a way to write that there is nothing. */
export const isPlaceholder = (text) => PLACEHOLDER.test(text);

/** Returns what a check mark under `header` stands for. */
export function getChoiceName(header) {
  const match = header.match(CHOICE_SUFFIX);
  return (match?.[1] ?? match?.[2] ?? header).replace(/\?|\(y\/n\)/gi, '').trim();
}

/** "PPV assist" → {procedure: "PPV", role: "assist"}. */
export const splitTallyHeader = (header) => ({
  procedure: header.replace(ROLE_WORD, '').trim(),
  role: header.match(ROLE_WORD)?.[0] ?? '',
});

/** Returns `cell` trimmed, without the apostrophe that the export adds before a formula prefix. */
export function unescapeCell(cell = '') {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA_PREFIX.test(text.slice(1)) ? text.slice(1) : text;
}

/** Returns `cell` as one line. */
export function cleanCell(cell, lineSeparator = ' ') {
  const lines = unescapeCell(cell).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(lineSeparator);
}

/** Returns the wording of the operation in `cells`. */
export const getOperationText = ({procedure, steps}) =>
  procedure && steps ? `${procedure}; ${steps}` : procedure || steps;

/** Returns the wording and the CPT numbers in `cells`, as the user sees them. */
export const describeOperationCells = (cells) => joinDetails(getOperationText(cells), cells.cpt);
