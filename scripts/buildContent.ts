// Writes src/data/generated/ from content/ and the official texts. Whatever is valid is written even when the
// build fails, and all errors are reported together.
import path from 'node:path';

import { assembleContent } from './content/build/assembleContent';
import { findDrawingErrors } from './content/build/findDrawingErrors';
import { reportContentErrors, type ContentError } from './content/contentError';
import { loadProject, type Project } from './content/loadProject';
import { getOfficialTextsDirectory, OUTPUT_DIRECTORY, PROJECT_ROOT } from './content/paths';
import { writeFileIfChanged } from './content/writeFileIfChanged';
import { writeImages } from './images/writeImages';

const outputDirectory = path.join(PROJECT_ROOT, OUTPUT_DIRECTORY);

async function buildImages(project: Project): Promise<ContentError[]> {
  // Imported here, so that an exception in a drawing does not hide the other errors.
  const { SIGN_DRAWINGS, ILLUSTRATIONS } = await import('../content/drawings/index');
  const drawings = { ...SIGN_DRAWINGS, ...ILLUSTRATIONS };
  return [
    ...findDrawingErrors(project, Object.keys(drawings)),
    ...(await writeImages(drawings, outputDirectory)),
  ];
}

async function buildContent(): Promise<void> {
  const officialTextsDirectory = getOfficialTextsDirectory();
  const project = loadProject(PROJECT_ROOT, officialTextsDirectory);
  if (!project.officialTexts) {
    console.log(`No official texts in ${officialTextsDirectory}: the app will show summaries only.`);
  }

  const content = assembleContent(project);
  for (const [name, data] of Object.entries(content)) {
    writeFileIfChanged(path.join(outputDirectory, `${name}.json`), JSON.stringify(data));
  }
  const imageErrors = await buildImages(project).catch((error: unknown) => [
    { file: 'content/drawings/index.ts', id: '', field: '', message: String(error) },
  ]);

  const { articles, clauses, signs, acts, topics, guides, checklists, questions } = content;
  const counts = Object.entries({ articles, clauses, signs, acts, topics, guides, checklists, questions });
  console.log(
    `Wrote ${OUTPUT_DIRECTORY}: ${counts.map(([name, records]) => `${records.length} ${name}`).join(', ')}.`,
  );
  reportContentErrors([...project.errors, ...imageErrors]);
}

void buildContent();
