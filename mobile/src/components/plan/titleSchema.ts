import * as z from 'zod/mini';

/** The rule for the title of a plan, a step or a task. Its field enforces the maximum length. */
export function createTitleSchema(requiredMessage: string): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.minLength(1, requiredMessage));
}
