import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { ChecklistItem } from '../../types/practice';
import type { ChecklistAnswer } from '../../types/userData';
import type { ChecklistItemActions } from '../../types/views';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { CitationLinks } from '../provisions/CitationLinks';
import { LinkedText } from '../provisions/LinkedText';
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
  const [isBasisOpen, setIsBasisOpen] = useState(false);

  return (
    <View className="gap-2 rounded-card border border-border px-3 pb-3 pt-1">
      <View className="-mr-2 flex-row items-start">
        <Pressable
          role="checkbox"
          aria-label={item.text}
          aria-checked={checked}
          onPress={() => actions.toggleChecked(item)}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 pt-1 active:opacity-60"
        >
          <Icon size={28} {...getAnswerMark(answer)} />
          <AppText weight="strong" className="flex-1">
            {item.text}
          </AppText>
        </Pressable>
        <IconButton
          icon={isBasisOpen ? 'chevron-up' : 'information-outline'}
          color="secondary"
          label={`Подсказка и основание: ${item.text}`}
          isSelected={isBasisOpen}
          onPress={() => setIsBasisOpen(!isBasisOpen)}
        />
      </View>
      {isBasisOpen && (
        <View className="gap-2 pb-1">
          {item.hint && (
            <LinkedText text={item.hint} size="label" tone="secondary" links={links} contextId={item.id} />
          )}
          <CitationLinks ids={[item.ref]} links={links} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-1">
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
        {!isNoteOpen && (
          <View className="-mr-2">
            <IconButton
              icon="note-edit-outline"
              color="secondary"
              label={`Добавить заметку: ${item.text}`}
              onPress={() => setIsNoteOpen(true)}
            />
          </View>
        )}
      </View>
      {finding === 'violation' && partId === undefined && (
        <AppText size="caption" weight="strong" tone="accent">
          Выберите статью, когда она известна
        </AppText>
      )}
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
    </View>
  );
});
