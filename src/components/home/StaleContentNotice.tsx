import { View } from 'react-native';

import { DAY_FORMS, formatCount } from '../../utils/formatNumbers';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

export function StaleContentNotice({
  ageDays,
  onOpenSources,
}: {
  ageDays: number;
  onOpenSources: () => void;
}) {
  const text = `База не обновлялась ${formatCount(ageDays, DAY_FORMS)}: закон мог измениться. Обновите приложение или сверьтесь с источниками.`;
  return (
    <Notice tone="warning" text={text}>
      <View className="-my-2 items-start">
        <TextButton icon="bookshelf" label="Источники" onPress={onOpenSources} />
      </View>
    </Notice>
  );
}
