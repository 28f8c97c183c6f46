import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { ChecklistItem } from '../../types/practice';
import type { ChecklistAnswer } from '../../types/userData';
import type { ChecklistItemActions } from '../../types/views';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { CitationLinks } from '../provisions/CitationLinks';
import { getAnswerMark } from './answerMarks';
import { NoteField } from './NoteField';
import { ViolationParts } from './ViolationParts';

interface ChecklistItemCardProps {
  item: ChecklistItem;
  answer?: ChecklistAnswer;
  actions: ChecklistItemActions;
  links: ContentLinks;
  onNoteFocus: (itemId: string) => void;
}

/** Memoized, so that a tick renders one card and not the whole checklist. */
export const ChecklistItemCard = memo(function ChecklistItemCard(props: ChecklistItemCardProps) {
  const { item, answer, actions, links, onNoteFocus } = props;
  const { checked = false, finding, partId, note = '' } = answer ?? {};
  const [isNoteOpen, setIsNoteOpen] = useState(note !== '');

  return (
    <Card>
      <Pressable
        role="checkbox"
        aria-label={item.text}
        aria-checked={checked}
        onPress={() => actions.toggleChecked(item)}
        className="min-h-11 flex-row gap-2.5 active:opacity-60"
      >
        <Icon size={28} {...getAnswerMark(answer)} />
        <View className="flex-1 gap-0.5 pt-0.5">
          <AppText weight="strong">{item.text}</AppText>
          {item.hint && (
            <AppText size="caption" tone="secondary">
              {item.hint}
            </AppText>
          )}
        </View>
      </Pressable>
      <View className="-mr-2 flex-row items-center pl-10">
        <View className="flex-1">
          <CitationLinks ids={[item.ref]} links={links} />
        </View>
        {!isNoteOpen && (
          <View className="-my-2.5">
            <IconButton
              icon="note-edit-outline"
              color="secondary"
              label={`Добавить заметку: ${item.text}`}
              onPress={() => setIsNoteOpen(true)}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {item.partIds.length > 0 && (
          <View className="grow">
            <Chip
              label="Нарушение"
              accessibilityLabel={`Нарушение: ${item.text}`}
              isSelected={finding === 'violation'}
              onPress={() => actions.toggleFinding(item, 'violation')}
            />
          </View>
        )}
        <View className="grow">
          <Chip
            label="Не применимо"
            accessibilityLabel={`Не применимо: ${item.text}`}
            isSelected={finding === 'notApplicable'}
            onPress={() => actions.toggleFinding(item, 'notApplicable')}
          />
        </View>
      </View>
      {finding === 'violation' && (
        <ViolationParts
          partIds={item.partIds}
          selectedPartId={partId}
          links={links}
          onSelect={(id) => actions.selectPart(item, id)}
        />
      )}
      {isNoteOpen && (
        <NoteField
          label={`Заметка: ${item.text}`}
          initialNote={note}
          maxLength={actions.maxNoteLength}
          onChange={(nextNote) => actions.changeNote(item, nextNote)}
          onFocus={() => onNoteFocus(item.id)}
        />
      )}
    </Card>
  );
});
