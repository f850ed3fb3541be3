import { UserFacingError } from '@/core/errors';

export class WrongPassphraseError extends UserFacingError {
  constructor() {
    super(
      'The key derived from passphrase does not match the key check',
      'That passphrase isn’t right. Nothing was changed.',
    );
  }
}

export class DamagedBackupError extends UserFacingError {
  constructor(offset: number, cause?: unknown) {
    super(
      `Backup data at offset ${offset} failed authentication or validation`,
      'This backup file is damaged. Nothing was changed. Try another copy of it.',
      { cause },
    );
  }
}

export class TruncatedBackupError extends UserFacingError {
  constructor(byteCount: number) {
    super(
      `Backup ends at byteCount ${byteCount}, before its end frame`,
      'This backup file is incomplete. It may not have finished copying. Nothing was changed.',
    );
  }
}
