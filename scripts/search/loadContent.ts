import type { Content } from '../../src/types/content';
import { assembleContent } from '../content/build/assembleContent';
import { loadProject } from '../content/loadProject';
import { getOfficialTextsDirectory, PROJECT_ROOT } from '../content/paths';

/** Builds the content in memory, so that a measurement never reads stale generated files. */
export function loadContent(): Content {
  const project = loadProject(PROJECT_ROOT, getOfficialTextsDirectory());
  console.log(`Content: ${project.officialTexts ? 'with' : 'without'} the official texts`);
  if (project.errors.length > 0) {
    console.warn(`The content has ${project.errors.length} errors; "npm run content:build" lists them.`);
  }
  return assembleContent(project);
}
