import { View } from 'react-native';

import type { CitedText, TopicBlock } from '../../types/guidance';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/Section';
import { CitationLinks } from '../provisions/CitationLinks';
import { EntryList } from '../provisions/EntryList';
import type { LinkContext } from '../provisions/LinkedText';
import { CitedParagraph } from '../provisions/CitedParagraph';
import { StepList } from '../provisions/StepList';
import { TextTable } from '../provisions/TextTable';
import { FigureCard } from './FigureCard';

function CitedList({ items, ...linkContext }: LinkContext & { items: CitedText[] }) {
  return items.map((item) => (
    <View key={item.text} className="flex-row gap-1">
      <Icon name="circle-medium" color="accent" />
      <View className="flex-1">
        <CitedParagraph statement={item} {...linkContext} />
      </View>
    </View>
  ));
}

export function TopicBlockView({ block, ...linkContext }: LinkContext & { block: TopicBlock }) {
  const { links } = linkContext;
  switch (block.type) {
    case 'heading':
      return <SectionTitle title={block.text} className="pt-3" />;
    case 'paragraph':
      return <CitedParagraph statement={block} {...linkContext} />;
    case 'notice':
      return (
        <Notice tone="warning">
          <CitedParagraph statement={block} {...linkContext} />
        </Notice>
      );
    case 'list':
      return <CitedList items={block.items} {...linkContext} />;
    case 'steps':
      return <StepList steps={block.items} {...linkContext} />;
    case 'figures':
      return block.items.map((figure) => (
        <FigureCard key={figure.title} figure={figure} isLarge={block.size === 'large'} {...linkContext} />
      ));
    case 'table':
      return (
        <>
          <TextTable rows={[block.columns, ...block.rows]} {...linkContext} />
          <CitationLinks ids={block.refs} links={links} />
        </>
      );
    case 'penalties':
      return (
        <>
          <EntryList ids={block.partIds} links={links} />
          <CitationLinks ids={block.refs} links={links} />
        </>
      );
  }
}
