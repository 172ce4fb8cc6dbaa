import * as z from 'zod';
import { parseName } from './text';

/** An id that this app generated. The pattern keeps it usable as a route parameter. */
export const localIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** A name that the user typed, normalized and checked by the same rule as in its form. */
export function createNameSchema(maxLength: number) {
  return z.string().transform((text, context) => {
    const result = parseName(text, maxLength);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}
