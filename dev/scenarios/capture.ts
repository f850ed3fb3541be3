import type { Scenario } from './scenario';

export const CAPTURE_SCENARIOS: Record<string, Scenario> = {};
