import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browser/createBrowserServices';
import { DevApp } from './DevApp';
import { SCENARIOS } from './scenarios';

function createScenarioLinks(): HTMLElement[] {
  return Object.keys(SCENARIOS).map((name) =>
    Object.assign(document.createElement('a'), { href: `?scenario=${name}`, textContent: name }),
  );
}

/** `scenario` is a comma-separated list of `SCENARIOS` keys. `now` fixes the clock's start. */
async function prepareServices() {
  const parameters = new URLSearchParams(location.search);
  const services = createBrowserServices();
  const now = parameters.get('now');
  if (now) services.clock.setNow(new Date(now));
  for (const name of (parameters.get('scenario') ?? 'empty').split(',')) {
    const applyScenario = SCENARIOS[name];
    if (!applyScenario)
      throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS)}, received ${name}`);
    await applyScenario(services);
  }
  // Playwright scripts change the state of the stand-ins through this property.
  Object.assign(window, { services });
  return services;
}

document.querySelector('nav')?.append(...createScenarioLinks());
registerRootComponent(() => <DevApp prepareServices={prepareServices} />);
