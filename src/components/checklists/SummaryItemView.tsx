import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { SummaryItem } from '../../types/views';
import { formatShortCitation } from '../../utils/contentIds';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { EntryList } from '../provisions/EntryList';
import { getAnswerMark } from './answerMarks';

export function SummaryItemView({ item, links }: { item: SummaryItem; links: ContentLinks }) {
  const { statement, partId, partIds, note, isRemoved } = item;
  return (
    <View>
      <View className="flex-row gap-2.5">
        <Icon size={22} {...getAnswerMark(item)} />
        <View className="flex-1 gap-1">
          <AppText tone={isRemoved ? 'secondary' : 'primary'}>{statement}</AppText>
          {isRemoved && (
            <AppText size="caption" tone="secondary">
              Нет в действующей редакции
            </AppText>
          )}
          {partId !== undefined && !links.getEntry(partId) && (
            <AppText size="caption" tone="secondary">
              {formatShortCitation(partId)}: этой части нет в действующей редакции
            </AppText>
          )}
          {note !== '' && (
            <AppText size="label" selectable className="overflow-hidden rounded-chip bg-surface px-3 py-2">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {partIds.length > 1 && (
        <AppText size="caption" tone="secondary" className="pt-2">
          Статья не выбрана. Возможные:
        </AppText>
      )}
      <EntryList ids={partIds} links={links} />
    </View>
  );
}
