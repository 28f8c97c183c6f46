import { View } from 'react-native';

import { RowCard } from '../../components/common/RowCard';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { useTopicList } from '../../hooks/useTopicList';
import type { ScreenProps } from '../../types/navigation';

export function TopicListScreen({ navigation }: ScreenProps<'Topics'>) {
  const { topics, links } = useTopicList();
  return (
    <Screen title="Темы" onBack={navigation.goBack}>
      <ScrollPage>
        <View className="gap-2">
          {topics.map(({ id, icon, title, subtitle }) => (
            <RowCard
              key={id}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => links.openContent(id)}
            />
          ))}
        </View>
      </ScrollPage>
    </Screen>
  );
}
