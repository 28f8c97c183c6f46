// Writes the icons that app.json names. Run `npx tsx scripts/writeAppIcons.ts` after changing the drawing.
import path from 'node:path';

import { APP_ICONS } from '../content/drawings/appIcon';
import { PROJECT_ROOT } from './content/paths';
import { writeFileIfChanged } from './content/writeFileIfChanged';
import { renderDrawing } from './images/renderDrawing';

async function writeAppIcons(): Promise<void> {
  for (const [fileName, drawing] of Object.entries(APP_ICONS)) {
    const image = await renderDrawing(drawing, drawing.width);
    writeFileIfChanged(path.join(PROJECT_ROOT, 'assets', fileName), image);
  }
}

void writeAppIcons();
