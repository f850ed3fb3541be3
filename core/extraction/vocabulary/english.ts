export const ENGLISH = {
  monthPrefixes: ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
  typeKeywords: {
    invoice: /\b(invoice|bill)\b/i,
    receipt: /\breceipt\b/i,
    policy: /\bpolicy (no|number|schedule)/i,
    warranty: /\b(warranty|guarantee)\b/i,
    contract: /\b(contract|agreement)\b/i,
    certificate: /\bcertificate\b/i,
  },
  totalLabel: /\b(total|amount due|to pay)\b/i,
  issueDateLabel: /\b(date|dated|issued)\b/i,
  dueDateLabel: /\b(due|payable by|pay by)\b/i,
  expiryDateLabel: /\b(until|expires)\b/i,
};
