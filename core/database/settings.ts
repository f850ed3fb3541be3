import type { SqlExecutor } from './Database';

/** A JSON value that stays on this phone. Each feature declares its own. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export async function getSetting<Value>(executor: SqlExecutor, setting: Setting<Value>): Promise<Value> {
  const [row] = await executor.query<{ value: string }>('SELECT value FROM settings WHERE key = ?', [
    setting.key,
  ]);
  return row ? (JSON.parse(row.value) as Value) : setting.defaultValue;
}

export async function setSetting<Value>(
  executor: SqlExecutor,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await executor.query('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    setting.key,
    JSON.stringify(value),
  ]);
}
