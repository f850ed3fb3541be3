import type { Scenario } from './scenario';

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {};
