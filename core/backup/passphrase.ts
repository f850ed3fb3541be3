export const MIN_PASSPHRASE_LENGTH = 10;

export interface PassphraseErrors {
  passphrase?: string;
  confirmation?: string;
}

/** Returns the message for each invalid field. */
export function validatePassphrase(passphrase: string, confirmation: string): PassphraseErrors {
  if (passphrase.trim().length < MIN_PASSPHRASE_LENGTH) {
    return { passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` };
  }
  return passphrase === confirmation ? {} : { confirmation: 'The two passphrases don’t match.' };
}
