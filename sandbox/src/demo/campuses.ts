import { addDays, format } from 'date-fns';

export interface DemoCampus {
  name: string;
  emailDomains: string[];
  status: 'active' | 'inactive';
  termName: string;
  semesterEndDate: string;
  timeZone: string;
  meetupSpots: string[];
  areas?: string[];
}

type Term = Pick<DemoCampus, 'termName' | 'semesterEndDate'>;

export const SAMPLE_DOMAIN = 'state.edu';

const MINIMUM_DAYS_LEFT = 45;

/** The first term that is far enough from its end for a rental to make sense. */
function termAfter(now: Date): Term {
  const earliestEnd = format(addDays(now, MINIMUM_DAYS_LEFT), 'yyyy-MM-dd');
  const year = Number(earliestEnd.slice(0, 4));
  const terms = [
    { termName: `Spring ${year}`, semesterEndDate: `${year}-05-14` },
    { termName: `Fall ${year}`, semesterEndDate: `${year}-12-17` },
  ];
  return (
    terms.find((term) => term.semesterEndDate >= earliestEnd) ?? {
      termName: `Spring ${year + 1}`,
      semesterEndDate: `${year + 1}-05-14`,
    }
  );
}

export function demoCampuses(now: Date): DemoCampus[] {
  const term = termAfter(now);
  return [
    {
      name: 'State University',
      emailDomains: [SAMPLE_DOMAIN],
      status: 'active',
      timeZone: 'America/New_York',
      meetupSpots: [
        'Main Library lobby',
        'Student Union info desk',
        'Rec Center entrance',
        'Campus Safety lot',
      ],
      areas: ['North Halls', 'South Quad', 'West Village', 'Graduate Housing'],
      ...term,
    },
    {
      name: 'North College',
      emailDomains: ['north.example.edu'],
      status: 'active',
      timeZone: 'America/Chicago',
      meetupSpots: ['Library steps', 'Dining hall foyer'],
      ...term,
    },
    {
      name: 'Lakeside Institute',
      emailDomains: ['closed.example.edu'],
      status: 'inactive',
      timeZone: 'America/Los_Angeles',
      meetupSpots: ['Bookstore patio'],
      ...term,
    },
  ];
}
