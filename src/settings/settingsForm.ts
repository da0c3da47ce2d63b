import {z} from 'zod';

import {BANDS} from 'src/services/sharingBackend';
import {validationText} from 'src/text/validation';

export const DEFAULT_TUNNEL_PORT = 51820;
export const MAX_NAME_SUFFIX_LENGTH = 20;

const MIN_PASSPHRASE_LENGTH = 8;
const MAX_PASSPHRASE_LENGTH = 63;
const MIN_TUNNEL_PORT = 1024;
const MAX_TUNNEL_PORT = 65535;

const CURLY_QUOTE = /[‘’‚“”„]/;
const INVISIBLE_CHARACTER = /[\p{C}\p{Z}]/u;

function describeCharacter(character: string): string {
  if (character === ' ') {
    return validationText.space;
  }
  if (CURLY_QUOTE.test(character)) {
    return validationText.curlyQuote(character);
  }
  if (INVISIBLE_CHARACTER.test(character)) {
    const codePoint = Number(character.codePointAt(0)).toString(16);
    return validationText.invisibleCharacter(
      codePoint.toUpperCase().padStart(4, '0'),
    );
  }
  return validationText.quoteCharacter(character);
}

/** Composes accents first, so that a message names "é" and not its accent. */
function findCharacter(text: string, pattern: RegExp): string | undefined {
  return (text.normalize('NFC').match(pattern) ?? text.match(pattern))?.[0];
}

function checkNameSuffix(suffix: string, context: z.RefinementCtx): void {
  const invalidCharacter = findCharacter(suffix, /[^A-Za-z0-9-]/u);
  if (invalidCharacter !== undefined) {
    const description = describeCharacter(invalidCharacter);
    context.addIssue(validationText.suffixCharacter(description));
  } else if (suffix === '') {
    context.addIssue(validationText.suffixRequired);
  } else if (suffix.length > MAX_NAME_SUFFIX_LENGTH) {
    context.addIssue(
      validationText.tooLong(MAX_NAME_SUFFIX_LENGTH, suffix.length),
    );
  }
}

function checkPassphrase(passphrase: string, context: z.RefinementCtx): void {
  const {length} = passphrase;
  const invalidCharacter = findCharacter(passphrase, /[^\x20-\x7E]/u);
  if (invalidCharacter !== undefined) {
    const description = describeCharacter(invalidCharacter);
    context.addIssue(validationText.passphraseCharacter(description));
  } else if (length < MIN_PASSPHRASE_LENGTH) {
    context.addIssue(validationText.tooShort(MIN_PASSPHRASE_LENGTH, length));
  } else if (length > MAX_PASSPHRASE_LENGTH) {
    context.addIssue(validationText.tooLong(MAX_PASSPHRASE_LENGTH, length));
  }
}

function isTunnelPort(text: string): boolean {
  const port = Number(text);
  return (
    /^\d+$/.test(text) && port >= MIN_TUNNEL_PORT && port <= MAX_TUNNEL_PORT
  );
}

export const settingsFormSchema = z.object({
  band: z.enum(BANDS),
  nameSuffix: z.string().trim().superRefine(checkNameSuffix),
  // Never trimmed: spaces are part of a Wi-Fi passphrase.
  passphrase: z.string().superRefine(checkPassphrase),
  tunnelPort: z
    .string()
    .normalize('NFKC')
    .trim()
    .refine(
      isTunnelPort,
      validationText.portInvalid(MIN_TUNNEL_PORT, MAX_TUNNEL_PORT),
    ),
});

/** The fields as typed. The schema's output is valid input again. */
export type SettingsForm = z.infer<typeof settingsFormSchema>;
