import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';

/** The device's services as they run in a browser. `storageMode` "unavailable" makes the database fail to open. */
export function createPreviewServices(storageMode: string | null): Services {
  const services = createDeviceServices();
  return {
    ...services,
    openDatabase:
      storageMode === 'unavailable'
        ? () => Promise.reject(new Error('storageMode is "unavailable"'))
        : services.openDatabase,
    // react-native-web has no Appearance.setColorScheme.
    systemUi: { ...services.systemUi, setColorScheme: () => undefined },
  };
}
