/** Replaces spaces with no-break spaces, so that a number stays on the line of its unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
