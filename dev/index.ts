import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import '../global.css';
import './preview.css';

import { AppRoot } from '../app/AppRoot';
import type { Content } from '../src/types/content';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewServices } from './createPreviewServices';
import { seedUserData } from './seedUserData';
import { simulateFontScale } from './simulateFontScale';
import { stubBackButton } from './stubBackButton';

/* eslint-disable @typescript-eslint/no-require-imports -- a static import is bundled in both branches */
// The export inlines the variable and drops the other branch, so the empty build bundles no content file.
const content: Content =
  process.env.EXPO_PUBLIC_PREVIEW_CONTENT === 'empty'
    ? require('./emptyContent').emptyContent
    : require('../src/data/bundledContent').bundledContent;
/* eslint-enable @typescript-eslint/no-require-imports */

const options = new URLSearchParams(window.location.search);
simulateFontScale(Number(options.get('fontScale') ?? 1));
stubBackButton();
const services = createPreviewServices(options.get('storage'));

if (options.has('seed')) {
  // `?seed=10` writes ten times the usual user data, then launches the app without the option.
  void services
    .openDatabase()
    .then((database) => seedUserData(database, content, Number(options.get('seed'))))
    .then(() => window.location.replace('/'));
} else {
  registerRootComponent(() => createElement(AppRoot, { services, content, DatePicker: BrowserDatePicker }));
}
