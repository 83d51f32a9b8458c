import type { HouseholdDetails, Occupant } from '@repair/contract/household';

import { i18n } from '@/lib/i18n';

export const NOTE_SECTIONS = ['pets', 'shutoffs', 'hazards', 'accessNote'] as const;
export const SECTIONS = ['address', 'occupants', ...NOTE_SECTIONS] as const;
export type ProfileSection = (typeof SECTIONS)[number];

export const missingSections = (home: HouseholdDetails) =>
  SECTIONS.filter((section) => home[section].length === 0);

export const describeOccupant = ({ label, ageBand, medical }: Occupant) =>
  i18n.t(medical ? 'household:profile.person_with_note' : 'household:profile.person', {
    name: label,
    age: i18n.t(`household:age_bands.${ageBand}`),
    note: medical,
  });
