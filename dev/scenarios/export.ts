import type { Scenario } from './scenario';

export const EXPORT_SCENARIOS: Record<string, Scenario> = {};
