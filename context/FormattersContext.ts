import type { Formatters } from '@/models/formatters';
import { createRequiredContext } from './createRequiredContext';

export const [FormattersContext, useFormatters] = createRequiredContext<Formatters>('FormattersContext');
