import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { signatureSchema, type Signature } from '../../types/signature';

interface SignatureRow extends RowOf<Omit<Signature, 'isAbsent'>> {
  isAbsent: number;
}

function toSignature(row: SignatureRow): Signature {
  const { shape } = signatureSchema;

  return {
    ...row,
    strokes: parseStored(shape.strokes, row.strokes),
    isAbsent: row.isAbsent === 1,
    signedFindings: parseStored(shape.signedFindings, row.signedFindings),
  };
}

/** The technician's signature comes before the customer's. */
export async function listSignatures(db: SqlReader, jobId: string): Promise<Signature[]> {
  const rows = await db.getAllAsync<SignatureRow>(
    "SELECT * FROM signatures WHERE jobId = ? ORDER BY role = 'customer'",
    [jobId],
  );

  return rows.map(toSignature);
}

async function listAllSignatures(db: SqlReader, onDamaged?: OnDamaged): Promise<Signature[]> {
  const rows = await db.getAllAsync<SignatureRow>(
    'SELECT * FROM signatures ORDER BY jobId, role',
    [],
  );

  return toRecords(rows, toSignature, onDamaged);
}

/** A job has one signature for each role, so this replaces an earlier one. */
export function saveSignature(db: Database, signature: Signature): Promise<void> {
  return db.transaction((transaction) => writeSignatures(transaction, [signature]));
}

async function writeSignatures(transaction: SqlDriver, signatures: Signature[]): Promise<void> {
  for (const { jobId, role, strokes, isAbsent, signedFindings, ...rest } of signatures) {
    const changing = {
      ...rest,
      strokes: JSON.stringify(strokes),
      isAbsent: Number(isAbsent),
      signedFindings: JSON.stringify(signedFindings),
    };

    await upsertRow(transaction, 'signatures', { jobId, role }, changing);
  }
}

export const signatureKind: RecordKind<'signatures'> = {
  keyOf: ({ jobId, role }) => `${jobId}/${role}`,
  jobIdOf: ({ jobId }) => jobId,
  // A signature is taken as a whole, or one person's strokes could stand under what another signed.
  fields: {
    signedAt: { togetherWith: ['name', 'strokes', 'isAbsent', 'signedContent', 'signedFindings'] },
  },
  readAll: (db, _files, onDamaged) => listAllSignatures(db, onDamaged),
  writeAll: writeSignatures,
};
