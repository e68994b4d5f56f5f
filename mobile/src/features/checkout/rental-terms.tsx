import { formatDueDate, type RentalTerm } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { dueWords } from '@/parts/due-words';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { CheckRow } from '@/ui/check-row';
import { FactCard } from '@/ui/fact-card';

interface RentalTermsProps {
  term: RentalTerm;
  accepted: boolean;
  onAccept: (accepted: boolean) => void;
}

export function RentalTerms({ term, accepted, onAccept }: RentalTermsProps): ReactElement {
  const { termName } = useMe().campus;
  if (term.ended) {
    return (
      <Banner
        tone="warning"
        title={`${termName} has ended`}
        message="Books can be rented again once your campus starts its next term."
      />
    );
  }
  return (
    <FactCard
      icon="book"
      title={`Due ${formatDueDate(term.dueDate)}`}
      detail={`End of ${termName} · ${dueWords(term.daysLeft)}`}
    >
      {term.short && (
        <CheckRow
          label="The term is nearly over, and I still want to rent it"
          checked={accepted}
          onChange={onAccept}
        />
      )}
    </FactCard>
  );
}
