import type { AgeBand, Household, HouseholdDetails, PublicField } from './household';

export interface Person {
  name?: string;
  ageBand?: AgeBand;
  medical?: string;
}

/** What a page or a printed sheet may say. A field that is empty or was not chosen is absent. */
export interface HouseholdFacts {
  address?: string;
  people: Person[];
  pets?: string;
  shutoffs?: string;
  hazards?: string;
  accessNote?: string;
  updatedAt?: string;
}

export function pickFacts(
  home: HouseholdDetails & Pick<Household, 'updatedAt'>,
  chosen: readonly PublicField[],
): HouseholdFacts {
  const pick = <Value>(field: PublicField, value: Value) =>
    (chosen.includes(field) && value) || undefined;
  return {
    address: pick('address', home.address),
    people: home.occupants
      .map(({ label, ageBand, medical }) => ({
        name: pick('occupantNames', label),
        ageBand: pick('occupantAges', ageBand),
        medical: pick('medical', medical),
      }))
      .filter((person) => Object.values(person).some(Boolean)),
    pets: pick('pets', home.pets),
    shutoffs: pick('shutoffs', home.shutoffs),
    hazards: pick('hazards', home.hazards),
    accessNote: pick('accessNote', home.accessNote),
    updatedAt: pick('updatedAt', home.updatedAt),
  };
}
