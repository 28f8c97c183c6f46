import { useCallback, useEffect } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { buildSearchIndexInSteps, type SearchIndex } from '../domain/search/buildSearchIndex';
import type { Content } from '../types/content';

/** Lets Home paint and take its first touches before the content files are loaded. */
const BUILD_DELAY_MS = 150;

interface IndexBuild {
  steps: Generator<void, SearchIndex>;
  index?: SearchIndex;
}

const buildsByContent = new WeakMap<Content, IndexBuild>();

/** Runs one step of the build and returns the index once it is complete. */
function advanceBuild(content: Content): SearchIndex | undefined {
  const build = buildsByContent.get(content) ?? { steps: buildSearchIndexInSteps(content) };
  buildsByContent.set(content, build);
  if (!build.index) {
    const step = build.steps.next();
    if (step.done) build.index = step.value;
  }
  return build.index;
}

/** Builds the index in short steps after the first frame. */
export function useBackgroundIndexBuild(): void {
  const { content } = useCatalog();
  useEffect(() => {
    let timeoutId = setTimeout(runStep, BUILD_DELAY_MS);
    function runStep() {
      if (!advanceBuild(content)) timeoutId = setTimeout(runStep, 0);
    }
    return () => clearTimeout(timeoutId);
  }, [content]);
}

/** Returns the index's getter, which finishes the build at once if a query arrives before the last step. */
export function useSearchIndex(): () => SearchIndex {
  const { content } = useCatalog();
  return useCallback(() => {
    let index = advanceBuild(content);
    while (!index) index = advanceBuild(content);
    return index;
  }, [content]);
}
