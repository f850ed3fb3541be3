import type { FakeServices } from '../fakes/createFakeServices';

/** Prepares the stand-ins and stored data before the app launches. */
export type Scenario = (services: FakeServices) => unknown;
