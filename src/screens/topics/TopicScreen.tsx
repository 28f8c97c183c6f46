import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { VirtualList } from '../../components/common/VirtualList';
import { CitedParagraph } from '../../components/provisions/CitedParagraph';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { EntryList } from '../../components/provisions/EntryList';
import { PageHeading } from '../../components/provisions/PageHeading';
import { SourceNotes } from '../../components/provisions/SourceNotes';
import { TopicBlockView } from '../../components/topics/TopicBlockView';
import { useTopic } from '../../hooks/useTopic';
import type { ScreenProps } from '../../types/navigation';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const { topic, page } = useTopic(route.params.id);
  const linkContext = { links: page.links, contextId: topic.id };

  return (
    <ContentScreen title="Памятка" page={page}>
      <VirtualList
        data={topic.blocks}
        renderItem={({ item: block, index }) => (
          <View key={index} className="gap-3.5 pb-3.5">
            <TopicBlockView block={block} {...linkContext} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-3.5">
            <PageHeading title={topic.title} source={page.source} />
            <View className="gap-1 rounded-card bg-surface p-3.5">
              <AppText size="label" weight="heavy" tone="accent">
                Коротко
              </AppText>
              <CitedParagraph statement={topic.answer} {...linkContext} />
            </View>
          </View>
        }
        ListFooterComponent={
          <View className="gap-4 pt-2">
            <EntryList title="Смотрите также" ids={topic.related} links={page.links} />
            <AppText size="caption" tone="secondary">
              Памятка — изложение, а не официальный текст.
            </AppText>
            <SourceNotes source={page.source} />
          </View>
        }
      />
    </ContentScreen>
  );
}
