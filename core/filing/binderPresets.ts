import type { BinderChoice } from '@/core/capture/draft';
import type { Topic } from '@/core/extraction/extraction';
import { BINDER_COLOURS, DEFAULT_LEAD_DAYS, type BinderIconName } from '@/models/binder';
import type { DocumentType } from '@/models/document';

const LONG_LEAD_DAYS = 30;

function createPreset(
  name: string,
  colour: keyof typeof BINDER_COLOURS,
  icon: BinderIconName,
  leadDays = DEFAULT_LEAD_DAYS,
): BinderChoice {
  return { id: null, name, colour: BINDER_COLOURS[colour], icon, leadDays };
}

export const BINDER_BY_TOPIC: Record<Topic, BinderChoice> = {
  utilities: createPreset('Utilities', 'blue', 'zap'),
  telecom: createPreset('Phone and internet', 'purple', 'smartphone'),
  insurance: createPreset('Insurance', 'teal', 'shield', LONG_LEAD_DAYS),
  home: createPreset('Home', 'green', 'house'),
  health: createPreset('Health', 'red', 'heart-pulse'),
  vehicle: createPreset('Car', 'navy', 'car'),
  tax: createPreset('Taxes', 'yellow', 'landmark'),
  education: createPreset('Education', 'pink', 'graduation-cap'),
  work: createPreset('Work', 'brown', 'briefcase'),
  pets: createPreset('Pets', 'lime', 'paw-print'),
  banking: createPreset('Banking', 'grey', 'wallet'),
  warranties: createPreset('Warranties', 'orange', 'wrench', LONG_LEAD_DAYS),
};

export const BINDER_BY_TYPE: Record<DocumentType, BinderChoice> = {
  invoice: createPreset('Bills', 'blue', 'wallet'),
  receipt: createPreset('Receipts', 'lime', 'receipt'),
  policy: BINDER_BY_TOPIC.insurance,
  warranty: BINDER_BY_TOPIC.warranties,
  contract: createPreset('Contracts', 'navy', 'file-pen-line', LONG_LEAD_DAYS),
  certificate: createPreset('Certificates', 'purple', 'award'),
  other: createPreset('Documents', 'grey', 'folder'),
};
