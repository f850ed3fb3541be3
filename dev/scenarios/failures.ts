import type { SqlValue } from '@/core/ports/databaseDriver';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario } from './scenario';

/** Replaces the result of each query that lists documents or deadlines. Launch runs none of them. */
function interceptListQueries({ databaseDriver }: FakeServices, getResult: () => Promise<never>): void {
  const openConnection = databaseDriver.open.bind(databaseDriver);
  databaseDriver.open = async (keyHex) => {
    const connection = await openConnection(keyHex);
    return {
      ...connection,
      query: <Row>(sql: string, parameters?: SqlValue[]) =>
        sql.includes('binderName') ? getResult() : connection.query<Row>(sql, parameters),
    };
  };
}

/** Each of these is last in a list of scenarios. */
export const FAILURE_SCENARIOS: Record<string, Scenario> = {
  'query-stalled': (services) => interceptListQueries(services, () => new Promise(() => undefined)),
  'query-failed': (services) =>
    interceptListQueries(services, () => Promise.reject(new Error('Simulated SQLITE_IOERR'))),
  /** The Deadlines tab throws while it renders. */
  'render-error': (services) =>
    Object.defineProperty(services.deviceInfo, 'firstWeekday', {
      get() {
        throw new Error('Simulated failure of deviceInfo.firstWeekday');
      },
    }),
};
