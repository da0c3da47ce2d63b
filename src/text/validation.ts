export const validationText = {
  nameRequired: 'Enter a name for this client.',
  suffixRequired: 'Enter a name for the network.',
  portInvalid: (min: number, max: number): string =>
    `Use a whole number from ${min} to ${max}.`,
  tooShort: (minLength: number, length: number): string =>
    `Use at least ${minLength} characters. This one has ${length}.`,
  tooLong: (maxLength: number, length: number): string =>
    `Use at most ${maxLength} characters. This one has ${length}.`,
  suffixCharacter: (character: string): string =>
    `Remove ${character}. Use only the letters A to Z, digits and hyphens.`,
  passphraseCharacter: (character: string): string =>
    `Wi-Fi doesn’t allow ${character}. Use the letters A to Z, digits, spaces and plain punctuation.`,
  quoteCharacter: (character: string): string => `“${character}”`,
  curlyQuote: (character: string): string => `the curly quote ${character}`,
  invisibleCharacter: (codePoint: string): string =>
    `the invisible character U+${codePoint}`,
  space: 'the space',
  amountInvalid: 'Enter a number, such as 5 or 1.5.',
  amountAmbiguous: (typed: string, digits: string): string =>
    `“${typed}” can be read two ways. Write ${digits}, or use up to two decimals.`,
  amountOutOfRange: (min: string, max: string): string =>
    `Choose a limit from ${min} to ${max}.`,
};
