import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { insertRow } from '@/core/database/rows';
import { UserFacingError } from '@/core/errors';
import {
  MAX_SIGNATURE_COUNT,
  MAX_SIGNATURE_NAME_LENGTH,
  SIGNATURE_LIMIT_MESSAGE,
  toStrokesSvg,
  type Signature,
  type Stroke,
} from '@/models/signature';

/** Returns the signatures, oldest first. Sync or a restore can leave more than `MAX_SIGNATURE_COUNT`. */
export function listSignatures(executor: SqlExecutor): Promise<Signature[]> {
  return executor.query('SELECT id, name, strokesSvg, createdAt FROM signatures ORDER BY createdAt, rowid');
}

function createDefaultName(signatures: Signature[]): string {
  return signatures.some(({ name }) => name === 'Signature 1') ? 'Signature 2' : 'Signature 1';
}

/** A blank `name` gets a default. Throws `UserFacingError` for an empty drawing, a long name or at the limit. */
export async function addSignature(archive: Archive, name: string, strokes: Stroke[]): Promise<void> {
  const trimmedName = name.trim();
  if (strokes.flat().length === 0)
    throw new UserFacingError('strokes has no points', 'Draw your signature first.');
  if (trimmedName.length > MAX_SIGNATURE_NAME_LENGTH) {
    throw new UserFacingError(
      `name must have at most ${MAX_SIGNATURE_NAME_LENGTH} characters, received ${trimmedName.length}`,
      `Use up to ${MAX_SIGNATURE_NAME_LENGTH} characters for the name.`,
    );
  }
  await archive.database.write(async (transaction) => {
    const signatures = await listSignatures(transaction);
    if (signatures.length >= MAX_SIGNATURE_COUNT) {
      const message = `The limit is ${MAX_SIGNATURE_COUNT} signatures, and ${signatures.length} exist`;
      throw new UserFacingError(message, SIGNATURE_LIMIT_MESSAGE);
    }
    const signature: Signature = {
      id: archive.services.crypto.createUuid(),
      name: trimmedName || createDefaultName(signatures),
      strokesSvg: toStrokesSvg(strokes),
      createdAt: getTimestamp(archive),
    };
    await insertRow(transaction, 'signatures', signature);
  });
}

/** Pages that were signed with it stay signed. */
export async function deleteSignature({ database }: Archive, signatureId: string): Promise<void> {
  await database.write((transaction) =>
    transaction.query('DELETE FROM signatures WHERE id = ?', [signatureId]),
  );
}
