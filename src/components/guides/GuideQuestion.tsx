import { Pressable, View } from 'react-native';

import type { GuideChoiceNode, GuideSpeedNode } from '../../types/guidance';
import type { SpeedForm } from '../../types/views';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { TextField } from '../common/FormField';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { LinkedText, type LinkContext } from '../provisions/LinkedText';

const MAX_SPEED_INPUT_LENGTH = 10;

interface GuideQuestionProps extends LinkContext {
  node: GuideChoiceNode | GuideSpeedNode;
  speedForm: SpeedForm;
  onChoose: (option: GuideChoiceNode['options'][number]) => void;
}

function SpeedFields({ node, form }: { node: GuideSpeedNode; form: SpeedForm }) {
  const inputProps = {
    keyboardType: 'number-pad',
    maxLength: MAX_SPEED_INPUT_LENGTH,
    onSubmitEditing: form.submit,
  } as const;
  return (
    <>
      <Grid maxColumnCount={2} minColumnWidth={140}>
        <TextField
          label="Разрешено, км/ч"
          value={form.limit}
          error={form.limitError}
          onChangeText={form.setLimit}
          {...inputProps}
        />
        <TextField
          label="Измерено, км/ч"
          value={form.measured}
          error={form.measuredError}
          onChangeText={form.setMeasured}
          {...inputProps}
        />
      </Grid>
      <AppText size="caption" tone="secondary">
        Частые ограничения
      </AppText>
      <ChipGroup
        options={node.limitPresetsKmh.map((limitKmh) => ({
          value: String(limitKmh),
          label: String(limitKmh),
        }))}
        selectedValues={[form.limit]}
        onSelect={form.setLimit}
      />
    </>
  );
}

export function GuideQuestion({ node, speedForm, onChoose, ...linkContext }: GuideQuestionProps) {
  return (
    <View className="gap-2">
      <AppText role="heading" size="title" weight="heavy">
        {node.question}
      </AppText>
      {node.hint && <LinkedText text={node.hint} size="label" tone="secondary" {...linkContext} />}
      <View className="gap-2 pt-1">
        {node.type === 'speed' ? (
          <SpeedFields node={node} form={speedForm} />
        ) : (
          node.options.map((option) => (
            <Pressable
              key={option.label}
              role="button"
              onPress={() => onChoose(option)}
              className="min-h-14 flex-row items-center gap-2 rounded-card border border-outline py-3 pl-3.5 pr-2 active:bg-surface"
            >
              <AppText size="heading" className="min-w-0 flex-1">
                {option.label}
              </AppText>
              <Icon name="chevron-right" color="secondary" />
            </Pressable>
          ))
        )}
      </View>
    </View>
  );
}
