// Compares content/ with the official texts and with itself. See docs/updating-the-law.md.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createLock, type Lock } from './content/check/checkLock';
import { runChecks } from './content/check/runChecks';
import { reportContentErrors } from './content/contentError';
import { loadProject } from './content/loadProject';
import { getOfficialTextsDirectory, LOCK_FILE, PROJECT_ROOT } from './content/paths';
import { writeFileIfChanged } from './content/writeFileIfChanged';

const { values: options } = parseArgs({
  options: { release: { type: 'boolean' }, 'update-lock': { type: 'boolean' } },
});
const officialTextsDirectory = getOfficialTextsDirectory();
const lockPath = path.join(PROJECT_ROOT, LOCK_FILE);
const project = loadProject(PROJECT_ROOT, officialTextsDirectory);

if (!project.officialTexts) {
  console.log(`No official texts in ${officialTextsDirectory}.`);
  if (options.release || options['update-lock']) {
    console.error('--release and --update-lock require the official texts: set OFFICIAL_TEXTS_DIRECTORY.');
    process.exit(1);
  }
}

if (options['update-lock'] && project.errors.length > 0) {
  // A skipped file would lose its hashes.
  console.error(`${LOCK_FILE} is not updated while the content has build errors.`);
} else if (options['update-lock']) {
  writeFileIfChanged(lockPath, `${JSON.stringify(createLock(project), null, 2)}\n`);
  console.log(`Updated ${LOCK_FILE}.`);
}

const lock: Lock = existsSync(lockPath) ? JSON.parse(readFileSync(lockPath, 'utf8')) : {};
const { reportLines, errors } = runChecks(project, lock);
console.log(reportLines.join('\n'));
reportContentErrors(errors);
