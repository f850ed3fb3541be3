import { BACKUP_SCENARIOS } from './backup';
import { BASE_SCENARIOS } from './base';
import { CAPTURE_SCENARIOS } from './capture';
import { DEADLINES_SCENARIOS } from './deadlines';
import { EXPORT_SCENARIOS } from './export';
import { FAILURE_SCENARIOS } from './failures';
import { LIBRARY_SCENARIOS } from './library';
import { LOCK_SCENARIOS } from './lock';
import type { Scenario } from './scenario';
import { SEARCH_SCENARIOS } from './search';

export const SCENARIOS: Record<string, Scenario> = {
  ...BASE_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...CAPTURE_SCENARIOS,
  ...DEADLINES_SCENARIOS,
  ...EXPORT_SCENARIOS,
  ...FAILURE_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...LOCK_SCENARIOS,
  ...SEARCH_SCENARIOS,
};
