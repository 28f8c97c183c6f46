import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { Grid } from '../../components/common/Grid';
import { IconButton } from '../../components/common/IconButton';
import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { TextButton } from '../../components/common/TextButton';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { EntryList } from '../../components/provisions/EntryList';
import { PageHeading } from '../../components/provisions/PageHeading';
import { RichText } from '../../components/provisions/RichText';
import { SourceNotes } from '../../components/provisions/SourceNotes';
import { WordingSwitch } from '../../components/provisions/WordingText';
import { ClausePager } from '../../components/rules/ClausePager';
import { SIGN_GRID, SignTile } from '../../components/signs/SignTile';
import { useClause } from '../../hooks/useClause';
import type { ScreenProps } from '../../types/navigation';

export function ClauseScreen({ route }: ScreenProps<'Clause'>) {
  const { clause, page, headerTitle, text, signs, adjacentClauses, copyClause } = useClause(route.params.id);
  const { links, source } = page;
  const scrollRef = useRef<ScrollView>(null);
  const liabilityOffset = useRef(0);
  const hasLiability = clause.liability.length > 0;

  return (
    <ContentScreen title={headerTitle} page={page}>
      <ScrollPage ref={scrollRef}>
        <ClausePager {...adjacentClauses}>
          {hasLiability && (
            <TextButton
              icon="arrow-down"
              label="Штраф"
              onPress={() => scrollRef.current?.scrollTo({ y: liabilityOffset.current })}
            />
          )}
          <IconButton
            icon="content-copy"
            size={20}
            color="secondary"
            label="Копировать"
            onPress={copyClause}
          />
        </ClausePager>
        <PageHeading title={clause.title} source={source} />
        <WordingSwitch mode={page.wordingMode} onChange={page.changeWordingMode} />
        <RichText text={text} links={links} contextId={clause.id} />
        {hasLiability && (
          <View
            onLayout={(event) => {
              liabilityOffset.current = event.nativeEvent.layout.y;
            }}
          >
            <EntryList title="Ответственность" ids={clause.liability} links={links} />
          </View>
        )}
        {signs.length > 0 && (
          <Section title="Знаки и разметка">
            <Grid {...SIGN_GRID}>
              {signs.map((sign) => (
                <SignTile key={sign.id} sign={sign} links={links} />
              ))}
            </Grid>
          </Section>
        )}
        <SourceNotes source={source} amendedAt={clause.amendedAt} />
      </ScrollPage>
    </ContentScreen>
  );
}
