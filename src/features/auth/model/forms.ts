import * as z from 'zod';

export const passwordResetSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your university email')
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: 'Enter a valid email address',
      }),
    ),
});

export const signInSchema = passwordResetSchema.extend({
  password: z.string().min(1, 'Enter your password'),
});
