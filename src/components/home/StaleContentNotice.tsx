import { View } from 'react-native';

import { DAY_FORMS, formatCount } from '../../utils/formatNumbers';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';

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
      <View className="items-start">
        <Chip icon="open-in-new" label="Источники" onPress={onOpenSources} />
      </View>
    </Notice>
  );
}
