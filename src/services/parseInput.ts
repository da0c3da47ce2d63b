import type {z} from 'zod';

import {AppError} from './appError';

/** Validates a command's input with the schema that its form uses. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new AppError('INVALID_INPUT', `Invalid fields: ${paths.join(', ')}`);
  }
  return result.data;
}
