import {
  DEFAULT_PUBLIC_FIELDS,
  type HouseholdDetails,
  PUBLIC_FIELDS,
  type PublicField,
} from '@repair/contract/household';

import { SECTIONS } from './sections';

export const blankProfile = (address: string): HouseholdDetails => ({
  address,
  occupants: [],
  pets: '',
  shutoffs: '',
  hazards: '',
  accessNote: '',
  publicFields: DEFAULT_PUBLIC_FIELDS,
});

export const switchField = (fields: PublicField[], switched: PublicField, on: boolean) =>
  PUBLIC_FIELDS.filter((field) => (field === switched ? on : fields.includes(field)));

/** The editable part of a household, in one spelling, so that two can be compared. */
export const toDraft = (home: HouseholdDetails): HouseholdDetails => ({
  address: home.address,
  occupants: home.occupants.map(({ label, ageBand, medical = '' }) => ({
    label,
    ageBand,
    medical,
  })),
  pets: home.pets,
  shutoffs: home.shutoffs,
  hazards: home.hazards,
  accessNote: home.accessNote,
  publicFields: PUBLIC_FIELDS.filter((field) => home.publicFields.includes(field)),
});

export function changedParts(before: HouseholdDetails, after: HouseholdDetails) {
  const [one, other] = [toDraft(before), toDraft(after)];
  return [...SECTIONS, 'publicFields' as const].filter(
    (part) => JSON.stringify(one[part]) !== JSON.stringify(other[part]),
  );
}

interface Versions {
  base: HouseholdDetails;
  mine: HouseholdDetails;
  theirs: HouseholdDetails;
}

/** Lays my changes over theirs, switch by switch, so that what they made private stays so. */
export function mergeEdits({ base, mine, theirs }: Versions): HouseholdDetails {
  const myChanges = Object.fromEntries(changedParts(base, mine).map((part) => [part, mine[part]]));
  const publicFields = PUBLIC_FIELDS.filter((field) => {
    const isOn = ({ publicFields }: HouseholdDetails) => publicFields.includes(field);
    return isOn(isOn(mine) === isOn(base) ? theirs : mine);
  });
  return { ...toDraft(theirs), ...myChanges, publicFields };
}

/** A note was entered, and the owner has not said in this edit who may read it. */
export function needsMedicalChoice(base: HouseholdDetails, draft: HouseholdDetails) {
  const known = base.occupants.map(({ medical }) => medical);
  return (
    base.publicFields.includes('medical') === draft.publicFields.includes('medical') &&
    draft.occupants.some(({ medical }) => medical && !known.includes(medical))
  );
}
