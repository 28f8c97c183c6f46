import { Pressable, View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import { AppText } from '../common/AppText';

/** The provisions that a statement rests on, as small links under it. */
export function CitationLinks({ ids, links }: { ids: string[]; links: ContentLinks }) {
  const entries = ids.flatMap((id) => links.getEntry(id) ?? []);
  if (entries.length === 0) return null;

  // Each link is 44 points tall; the negative margin hides the padding around its text.
  return (
    <View className="-my-2.5 flex-row flex-wrap gap-x-1.5">
      {entries.map(({ id, citation, shortCitation }) => (
        <Pressable
          key={id}
          role="link"
          aria-label={citation}
          onPress={() => links.openContent(id)}
          className="min-h-11 max-w-full justify-center active:opacity-50"
        >
          <View className="rounded-badge border border-border px-2 py-1">
            <AppText size="caption" weight="strong" tone="accent">
              {shortCitation}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
