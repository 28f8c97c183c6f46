import { View } from 'react-native';

import type { Step } from '../../types/guidance';
import { AppText } from '../common/AppText';
import { CitedParagraph } from './CitedParagraph';
import type { LinkContext } from './LinkedText';

export function StepList({ steps, ...linkContext }: LinkContext & { steps: Step[] }) {
  return (
    <View>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={step.title} className="flex-row gap-3">
            <View className="items-center">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-button">
                <AppText size="barLabel" weight="heavy" tone="onButton" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </AppText>
              </View>
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-5'}`}>
              <AppText size="reading" weight="strong">
                {step.title}
              </AppText>
              <CitedParagraph statement={step} {...linkContext} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
