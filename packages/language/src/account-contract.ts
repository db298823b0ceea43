import { z } from 'zod';

import { currencySchema } from './record-rules';

const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, such as name@example.com.'));

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeProofSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(40)
    .transform((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the email.')),
  currency: currencySchema.optional(),
});
export type CodeProof = z.infer<typeof codeProofSchema>;

const userSchema = z.object({ id: z.string(), email: z.string(), currency: z.string(), createdAt: z.string() });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({ id: z.string(), createdAt: z.string() });
export type Passkey = z.infer<typeof passkeySchema>;
