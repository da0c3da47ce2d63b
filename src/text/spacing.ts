/** Keeps a short phrase, such as a number and its unit, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
