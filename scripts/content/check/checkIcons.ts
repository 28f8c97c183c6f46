import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

export function checkIcons({ authored }: Project): CheckResult {
  const records = [...authored.topics, ...authored.guides];
  const errors = records
    .filter(({ icon }) => !Object.hasOwn(glyphMap, icon))
    .map(({ file, id, icon }) => ({
      file,
      id,
      field: 'icon',
      message: `"${icon}" is not in MaterialCommunityIcons`,
    }));
  return { summary: `${records.length} names`, errors };
}
