import { resolveApiPath } from '../../src/lib/urls';
import type { Connectivity } from '../../src/services/services';

const POLL_INTERVAL_MS = 2_000;

/** Online means that the dev server answers. NetInfo would report offline on a network without internet. */
export function createHealthConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe(listener) {
      const checkHealth = (): void => {
        fetch(resolveApiPath(apiUrl, '/health')).then(
          () => listener(true),
          () => listener(false),
        );
      };

      checkHealth();
      const timer = setInterval(checkHealth, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
