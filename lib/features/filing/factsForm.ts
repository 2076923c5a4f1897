import { z } from 'zod';
import { CATEGORIES } from '@/lib/model/document';
import { parseTypedAmount } from '@/lib/model/paperwork/amounts';

/** An empty field is a value that is not known. */
const optional = <T extends z.ZodType<string, string>>(schema: T) =>
  z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());

const amount = z
  .string()
  .transform((text) => parseTypedAmount(text) ?? '')
  .pipe(z.string().min(1));

export const factsForm = z.object({
  category: z.enum(CATEGORIES),
  vendor: optional(z.string()),
  date: optional(z.iso.date()),
  total: optional(amount),
  currency: optional(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/),
  ),
  tax: optional(amount),
});
