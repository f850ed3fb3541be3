import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { insertRow, updateRow } from '@/core/database/rows';
import type { ExportJob, ExportOptions, ExportRequest } from '@/models/export';

const DEFAULT_OPTIONS: ExportOptions = { format: 'xlsx', withFiles: true };

/** Records `operation` as an `ExportJob`. A cancelled or interrupted job counts as failed. */
export async function runExportJob<Result>(
  { database, services }: Archive,
  { scope, format, withFiles }: ExportRequest,
  operation: () => Promise<Result>,
): Promise<Result> {
  const job: ExportJob = {
    id: services.crypto.createUuid(),
    scope: scope.kind,
    binderId: scope.kind === 'binder' ? scope.binderId : null,
    from: scope.kind === 'period' ? scope.from : null,
    to: scope.kind === 'period' ? scope.to : null,
    format,
    withFiles,
    status: 'running',
  };
  await insertRow(database, 'export_jobs', job);
  let status: ExportJob['status'] = 'failed';
  try {
    const result = await operation();
    status = 'done';
    return result;
  } finally {
    // A full disk must not replace the export's own result. The next launch marks the job as failed.
    await updateRow(database, 'export_jobs', job.id, { status }).catch(() => undefined);
  }
}

/** Call it at launch, when a job that is still running has ended with its process. */
export async function failInterruptedExportJobs(executor: SqlExecutor): Promise<void> {
  await executor.query(`UPDATE export_jobs SET status = 'failed' WHERE status = 'running'`);
}

/** Returns the options of the last completed export, or the defaults. */
export async function getLastExportOptions(executor: SqlExecutor): Promise<ExportOptions> {
  const [job] = await executor.query<Pick<ExportJob, 'format'> & { withFiles: number }>(
    `SELECT format, withFiles FROM export_jobs WHERE status = 'done' ORDER BY rowid DESC LIMIT 1`,
  );
  return job ? { format: job.format, withFiles: job.withFiles === 1 } : DEFAULT_OPTIONS;
}
