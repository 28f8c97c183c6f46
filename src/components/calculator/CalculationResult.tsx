import type { CalculationView } from '../../types/calculator';
import type { ContentLinks } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/Section';
import { PenaltyCell } from '../penalties/PenaltyCell';
import { CitationLinks } from '../provisions/CitationLinks';
import { LinkedText } from '../provisions/LinkedText';
import { DateTimeline } from './DateTimeline';
import { TotalCard } from './TotalCard';

const NON_PAYMENT_PART_ID = 'admin:20.25:1';

interface CalculationResultProps {
  view: CalculationView;
  today: string;
  links: ContentLinks;
}

export function CalculationResult({
  view: { totals, dates, notes, nonPayment },
  today,
  links,
}: CalculationResultProps) {
  return (
    <>
      {totals.map((line) => (
        <TotalCard key={line.label} line={line} />
      ))}
      <Card>
        <DateTimeline lines={dates} today={today} links={links} />
      </Card>
      <Notice>
        {notes.map((note) => (
          <LinkedText key={note} text={note} size="label" links={links} contextId={NON_PAYMENT_PART_ID} />
        ))}
      </Notice>
      {nonPayment && (
        <Card>
          <SectionTitle title="Если не оплатить" />
          <PenaltyCell
            name="Новый штраф"
            amount={nonPayment.fine}
            note={nonPayment.fineBasis}
            tone="danger"
          />
          <AppText size="label" tone="secondary">
            {nonPayment.otherPenalties}
          </AppText>
          <CitationLinks ids={[NON_PAYMENT_PART_ID]} links={links} />
        </Card>
      )}
    </>
  );
}
