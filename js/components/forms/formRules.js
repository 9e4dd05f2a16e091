/** Returns the `rules` of a FormField that shows `message` while its text is blank. */
export function requireText(message) {
  return {validate: (text) => text.trim() !== '' || message};
}
