import {z} from 'zod';

import {DEVICE_TYPES} from 'src/storage/profile';
import {validationText} from 'src/text/validation';

const MAX_CLIENT_NAME_LENGTH = 200;

const BLANK_RUN = /[\s\p{Cc}]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Line breaks, tabs and runs of spaces become one space. */
function normalizeName(name: string): string {
  return name.replace(BLANK_RUN, ' ').trim();
}

function countCharacters(text: string): number {
  return [...text].length;
}

export const clientFormSchema = z.object({
  name: z
    .string()
    .transform(normalizeName)
    .superRefine((name, context) => {
      const length = countCharacters(name);
      if (!VISIBLE_CHARACTER.test(name)) {
        context.addIssue(validationText.nameRequired);
      } else if (length > MAX_CLIENT_NAME_LENGTH) {
        context.addIssue(
          validationText.tooLong(MAX_CLIENT_NAME_LENGTH, length),
        );
      }
    }),
  deviceType: z.enum(DEVICE_TYPES),
});

export type ClientForm = z.input<typeof clientFormSchema>;
