import type { Scenario } from './scenario';

export const DEADLINES_SCENARIOS: Record<string, Scenario> = {};
