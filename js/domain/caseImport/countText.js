// "Avastin x 14", "14x Avastin", "14 Avastin" or "Avastin (14)".
const COUNT_PATTERNS = [
  /(?:\bx|×) ?(\d{1,3})\b(?! ?(?:spots|burns|shots|deg))/i,
  /^(\d{1,3}) ?[x×](?= )/i,
  /^(?!360)(\d{1,3}) (?!(?:g|ga|gauge|mg|ml|port|band|tire|sponge|spots)\b)(?=[a-z])/i,
  /\((?!2[357]\))(\d{1,2})\)$/,
];

/** Returns `{count, text}` for a `wording` that includes a count, and `{text}` for any other. */
export function extractCount(wording) {
  const pattern = COUNT_PATTERNS.find((candidate) => candidate.test(wording));
  return pattern
    ? {count: Number(wording.match(pattern)[1]), text: wording.replace(pattern, ' ').trim()}
    : {text: wording};
}
