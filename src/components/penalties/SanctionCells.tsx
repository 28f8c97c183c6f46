import { Fragment } from 'react';
import { View } from 'react-native';

import { useTextWidth } from '../../styles/useTextWidth';
import type { Alternative, Sanction } from '../../types/penalties';
import { CONDITION_NAMES, describePenalty, formatSubject, type PenaltyText } from '../../utils/formatPenalty';
import { splitSharedPenalty } from '../../utils/splitSharedPenalty';
import { AppText } from '../common/AppText';
import { PenaltyCell } from './PenaltyCell';

const CHARACTER_WIDTH = { compact: 9.8, normal: 11.8 };
const MAX_LARGE_CELL_COUNT = 3;
const NAME_CHARACTER_WIDTH = 7.5;
const CELL_PADDING_WIDTH = 24;
/** The page gutter, the card's padding and the conjunction between two cells. */
const RESERVED_WIDTH = 104;

function describeAlternative({ penalties, condition }: Alternative): PenaltyText[] {
  return penalties
    .map(describePenalty)
    .map((cell) => (condition ? { ...cell, note: CONDITION_NAMES[condition] } : cell));
}

function estimateCellWidth({ name, amount }: PenaltyText, isCompact: boolean): number {
  const amountWidth = amount.length * CHARACTER_WIDTH[isCompact ? 'compact' : 'normal'];
  return Math.max(amountWidth, name.length * NAME_CHARACTER_WIDTH) + CELL_PADDING_WIDTH;
}

function Conjunction({ text }: { text: string }) {
  return (
    <AppText size="label" weight="strong" className="self-center">
      {text}
    </AppText>
  );
}

/** One subject's penalties as tinted cells, with «и» and «или» as the law has them. */
export function SanctionCells({ sanction, isCompact = false }: { sanction: Sanction; isCompact?: boolean }) {
  const availableWidth = useTextWidth() - RESERVED_WIDTH;
  const subject = formatSubject(sanction);
  const { alternatives: mainAlternatives, sharedPenalty } = splitSharedPenalty(sanction);
  const alternatives = mainAlternatives.map(describeAlternative);
  const cells = alternatives.flat();
  const totalWidth = cells.reduce((sum, cell) => sum + estimateCellWidth(cell, isCompact), 0);
  const isSideBySide = cells.length === 2 && totalWidth <= availableWidth;

  return (
    <View className="gap-1.5">
      {subject && (
        <AppText size="caption" weight="strong" tone="secondary">
          {subject}
        </AppText>
      )}
      {isSideBySide ? (
        <View className="flex-row gap-2">
          {cells.map((cell, index) => (
            <Fragment key={index}>
              {index > 0 && <Conjunction text={alternatives.length > 1 ? 'или' : 'и'} />}
              <View className="shrink grow" style={{ flexBasis: estimateCellWidth(cell, isCompact) }}>
                <PenaltyCell {...cell} isCompact={isCompact} />
              </View>
            </Fragment>
          ))}
        </View>
      ) : (
        alternatives.map((jointCells, alternativeIndex) => (
          <View key={alternativeIndex} className="gap-0.5">
            {alternativeIndex > 0 && <Conjunction text="или" />}
            {jointCells.map((cell, index) => {
              const name = index > 0 ? `и ${cell.name.toLowerCase()}` : cell.name;
              return (
                <PenaltyCell
                  key={index}
                  {...cell}
                  name={name}
                  isCompact={isCompact || index > 0 || alternatives.length > MAX_LARGE_CELL_COUNT}
                />
              );
            })}
          </View>
        ))
      )}
      {sharedPenalty && (
        <>
          <Conjunction text="и при любом из них" />
          <PenaltyCell {...describePenalty(sharedPenalty)} isCompact={isCompact} />
        </>
      )}
    </View>
  );
}
