import { View } from 'react-native';

import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { EntryList } from '../../components/provisions/EntryList';
import { PageHeading } from '../../components/provisions/PageHeading';
import { PlateImage } from '../../components/provisions/PlateImage';
import { RichText } from '../../components/provisions/RichText';
import { SourceNotes } from '../../components/provisions/SourceNotes';
import { WordingText } from '../../components/provisions/WordingText';
import { useSign } from '../../hooks/useSign';
import type { ScreenProps } from '../../types/navigation';

const IMAGE_HEIGHT = 200;

export function SignScreen({ route }: ScreenProps<'Sign'>) {
  const { sign, page, entry } = useSign(route.params.id);
  const linkContext = { links: page.links, contextId: sign.id };
  const wording = { summary: sign.meaning, text: sign.text };

  return (
    <ContentScreen title={entry.citation} page={page}>
      <ScrollPage>
        <View className="rounded-card bg-surface p-1.5">
          <PlateImage source={entry.image} height={IMAGE_HEIGHT} label={`${entry.citation}: ${sign.name}`} />
        </View>
        <PageHeading title={sign.name} source={page.source} />
        <WordingText wording={wording} mode="summary" {...linkContext} />
        <EntryList title="Ответственность" ids={sign.liability} links={page.links} />
        {sign.zone && (
          <Section title="Зона действия">
            <RichText text={sign.zone} {...linkContext} />
          </Section>
        )}
        {sign.exceptions && (
          <Section title="Исключения">
            <RichText text={sign.exceptions} {...linkContext} />
          </Section>
        )}
        {sign.text !== null && (
          <Section title="Официальный текст">
            <RichText text={sign.text} {...linkContext} />
          </Section>
        )}
        <EntryList title="Связанные пункты" ids={sign.clauseRefs} links={page.links} />
        <SourceNotes source={page.source} />
      </ScrollPage>
    </ContentScreen>
  );
}
