import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import './global.css';

import { AppRoot } from './app/AppRoot';
import { DeviceDatePicker } from './src/components/common/DeviceDatePicker';
import { bundledContent } from './src/data/bundledContent';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

registerRootComponent(() =>
  createElement(AppRoot, { services, content: bundledContent, DatePicker: DeviceDatePicker }),
);
