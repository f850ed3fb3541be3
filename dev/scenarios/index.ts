import { BASE_SCENARIOS } from './base';
import type { Scenario } from './scenario';

export const SCENARIOS: Record<string, Scenario> = { ...BASE_SCENARIOS };
