export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'University email',
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
  inputMode: 'email',
} as const;
