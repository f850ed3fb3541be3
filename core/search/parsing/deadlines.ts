import { addCalendarDays } from '@/models/calendarDate';
import type { DeadlineCondition, Filter, Period, QueryContext } from '../searchQuery';
import { readPeriod } from './periods';
import { createKeywordReader, createPattern, skipOptional, type Reading } from './reading';

const AUXILIARY = createPattern('(?:(?:that|which) )?(?:will(?: be)?|is|are)|that|which');

const readVerb = createKeywordReader({
  overdue: 'overdue|past due',
  unpaid: 'unpaid|outstanding|not (?:yet )?paid(?: yet)?|still to pay',
  expired: '(?:has |have |already )?(?:expired|lapsed|ran out)|out of date',
  expiring:
    '(?:due |about |set |going )to (?:expire|renew|end|run out)|expires?|expiring|(?:runs?|running) out|(?:up|due) for renewal',
  ending:
    'ends?|ending|renews?|renewing|renewals?|expiry(?: date)?|expiration(?: date)?|valid(?= until| till)',
  wasDue: '(?:was|were) due',
  due: '(?:coming |falling |falls? |payments? )?due(?: dates?)?|(?:(?:have|need) )?to (?:pay|be paid)|(?:with (?:an? )?)?deadlines?',
  payable: 'payable|coming up',
});

type Verb = NonNullable<ReturnType<typeof readVerb>>['value'];

const CONDITIONS: Record<Verb, DeadlineCondition> = {
  overdue: 'overdue',
  unpaid: 'unpaid',
  expired: 'expiring',
  expiring: 'expiring',
  ending: 'expiring',
  wasDue: 'due',
  due: 'due',
  payable: 'due',
};

/** Returns null for a verb that is an ordinary word unless a period follows it. */
function getDefaultPeriod(verb: Verb, { today }: QueryContext): Period | null {
  if (verb === 'ending' || verb === 'payable') return null;
  if (verb === 'expiring') return { from: today };
  if (verb === 'due' || verb === 'unpaid') return {};
  return { to: addCalendarDays(today, -1) };
}

export function readDeadlineFilter(text: string, context: QueryContext): Reading<Filter> | null {
  const verb = readVerb(text) ?? readVerb(skipOptional(AUXILIARY, text));
  if (!verb) return null;
  const direction = verb.value === 'expired' || verb.value === 'wasDue' ? 'past' : 'future';
  const takesPeriod = verb.value !== 'overdue' && verb.value !== 'unpaid';
  const stated = takesPeriod ? readPeriod(verb.rest, { ...context, direction }) : null;
  const period = stated?.value ?? getDefaultPeriod(verb.value, context);
  if (!period) return null;
  return {
    value: { kind: 'deadline', condition: CONDITIONS[verb.value], period },
    rest: (stated ?? verb).rest,
  };
}
