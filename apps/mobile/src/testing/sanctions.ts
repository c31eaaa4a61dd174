import type {
  SanctionsHit,
  SanctionsListStatus,
  SanctionsQuery,
  Screening,
  ScreeningMatch,
} from '@/api';

const sampleHit: SanctionsHit = {
  list: 'ofac',
  entity_id: '90001',
  score: 0.975,
  reason: 'spelling_variant',
  matched_text: 'MISALI, Hossein',
  entity: {
    id: '90001',
    type: 'person',
    name: 'MITHALI, Hussein',
    aliases: ['MISALI, Hossein'],
    weak_aliases: [],
    birth_dates: ['1971-03-04', '1972/1974'],
    nationalities: ['LB'],
    identifiers: [{ value: 'N0012345', country: 'LB' }],
    addresses: [],
    programs: ['SAMPLE'],
    remarks: '',
  },
};

export const sampleListStatus: SanctionsListStatus = {
  list: 'masak',
  version: 1,
  sha256: 'abc',
  entity_count: 2,
  refreshed_at: '2027-01-07T03:00:00Z',
  is_stale: false,
};

export const sampleSanctionsQuery: SanctionsQuery = {
  id: 'query-1',
  kind: 'person',
  terms: { name: 'Hüseyin Misali' },
  queried_at: '2027-01-08T11:05:00Z',
  queried_by_name: 'Selin Demir',
  hit_count: 1,
  hits: [sampleHit],
  lists: [sampleListStatus],
};

export const sampleMatch: ScreeningMatch = {
  id: 'match-1',
  hit: sampleHit,
  birth_date: 'near',
  is_active: true,
  decisions: [],
};

export const sampleScreening: Screening = {
  version: 2,
  status: 'possible_match',
  screened_at: '2027-01-08T11:05:00Z',
  lists: [{ list: 'masak', version: 1 }],
  matches: [sampleMatch],
};
