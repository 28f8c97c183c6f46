import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import '../global.css';
import './preview.css';

import { AppRoot } from '../app/AppRoot';
import { bundledContent } from '../src/data/bundledContent';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewServices } from './createPreviewServices';
import { simulateFontScale } from './simulateFontScale';

const options = new URLSearchParams(window.location.search);
simulateFontScale(Number(options.get('fontScale') ?? 1));
const services = createPreviewServices(options.get('storage'));

registerRootComponent(() =>
  createElement(AppRoot, { services, content: bundledContent, DatePicker: BrowserDatePicker }),
);
