import { formatDueDate, type RentalTerm } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { dueWords } from '@/parts/due-words';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { CheckRow } from '@/ui/check-row';
import { FactCard } from '@/ui/fact-card';
import { Text } from '@/ui/text';

interface RentalTermsProps {
  term: RentalTerm;
  accepted: boolean;
  onAccept: (accepted: boolean) => void;
  error?: string;
}

export function RentalTerms({ term, accepted, onAccept, error }: RentalTermsProps): ReactElement {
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
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </FactCard>
  );
}
