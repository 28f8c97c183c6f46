import { bundledContent } from '../../../data/bundledContent';
import type { Content } from '../../../types/content';
import { buildSearchIndexInSteps } from '../buildSearchIndex';

const countSteps = (content: Content) => [...buildSearchIndexInSteps(content)].length;

describe('buildSearchIndexInSteps', () => {
  it('yields more often for more text', () => {
    expect(countSteps(bundledContent)).toBeGreaterThan(countSteps({ ...bundledContent, acts: [] }));
  });

  it('reads one large content file per step', () => {
    const readKeys = new Set<string | symbol>();
    const content = new Proxy(bundledContent, {
      get(target, key) {
        readKeys.add(key);
        return Reflect.get(target, key);
      },
    });
    buildSearchIndexInSteps(content).next();
    expect([...readKeys]).toEqual(['articles']);
  });
});
