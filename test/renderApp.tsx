import { render, screen } from '@testing-library/react-native';

import { AppRoot } from '../app/AppRoot';
import { bundledContent } from '../src/data/bundledContent';
import type { Content } from '../src/types/content';
import { createFakeServices, type DeviceState, type FakeServices } from './fakes/createFakeServices';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { flushUpdates } from './support/actions';

/** Launches the real app on `services` and waits for Home. */
export async function launchApp(services: FakeServices, content: Content = bundledContent): Promise<void> {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  render(<AppRoot services={services} content={content} DatePicker={FakeDatePicker} />);
  await flushUpdates();
}

/** Launches the real app on new fake services, and returns them. */
export async function renderApp(options: DeviceState & { content?: Content } = {}): Promise<FakeServices> {
  const services = await createFakeServices(options);
  await launchApp(services, options.content);
  return services;
}

/** Kills the app and launches it on the same stored data. A different `content` is an app update. */
export async function relaunchApp(services: FakeServices, content?: Content): Promise<void> {
  screen.unmount();
  await launchApp(services, content);
}
