import { useEffect, useState } from 'react';
import { App } from '@/app/App';
import type { Services } from '@/core/ports/services';

/** Renders the app once its stand-ins and sample data are ready. */
export function DevApp({ prepareServices }: { prepareServices: () => Promise<Services> }) {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void prepareServices().then(setServices);
  }, [prepareServices]);
  return services && <App services={services} />;
}
