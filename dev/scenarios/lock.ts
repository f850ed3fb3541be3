import type { Scenario } from './scenario';

export const LOCK_SCENARIOS: Record<string, Scenario> = {};
