import { chatRoutes } from '@repair/contract/chat';
import { householdRoutes } from '@repair/contract/household';
import { reviewRoutes } from '@repair/contract/reviews';
import { addContact, personWithApp, sendAlert } from '@repair/server/testing/alerts';
import { manager } from '@repair/server/testing/community';
import { billedJob, paidJob } from '@repair/server/testing/payments';
import { HOME } from '@repair/server/testing/world';

const LONG = {
  person: 'Maximiliana Featherstonehaugh-Villalobos',
  business: 'Wolfeschlegelsteinhausen Emergency Plumbing and Heating',
  address: '12480 North Massachusetts Commonwealth Boulevard, Cambridge, MA 02139',
  note: 'Water is coming through the kitchen ceiling, next to the light, and it is getting faster.',
};

export const longTechnician = (world, details = {}) =>
  world.technician({
    displayName: 'Bartholomew Oluwaseun-Vanderbilt III',
    businessName: LONG.business,
    callOutFeeMinor: 118950,
    hourlyRateMinor: 24000,
    ...details,
  });

export const longJob = { address: LONG.address, description: LONG.note };

/** A household with something on every screen, and the people around it. All have long names. */
export async function busyCast(world) {
  const requester = await personWithApp(world, { displayName: LONG.person });
  const friend = await personWithApp(world, { displayName: 'Konstantinos Papadimitriou-Okafor' });
  const technician = await longTechnician(world);
  const support = await world.support();
  const { qrUrl } = await requester.call(householdRoutes.save, {
    body: {
      ...HOME,
      address: LONG.address,
      occupants: [{ label: LONG.person, ageBand: 'senior', medical: 'Uses oxygen at night.' }],
      pets: 'One cat. Hides under the bed.',
      shutoffs: 'Water: basement, left of the stairs.',
    },
  });

  const job = { ...longJob, requester, technician };
  const lines = [
    { label: 'Call-out, at night and on a public holiday', amountMinor: 118950 },
    { label: 'Valve', amountMinor: 6500 },
  ];
  const reviewed = await paidJob(world, { ...job, lines });
  await requester.call(reviewRoutes.save, {
    params: reviewed.params,
    body: { stars: 4, text: 'Quick and tidy, and explained what had gone wrong.' },
  });
  const disputed = await paidJob(world, { ...job, lines });
  await disputed.question('The valve was never fitted, and I was quoted less.');
  const billed = await billedJob(world, { ...job, lines });
  const unbilled = await world.job({ ...job, status: 'completed' });
  const underWay = await world.job({ ...job, category: 'burst_pipe', status: 'en_route' });
  const stuck = await world.submit(friend, { ...longJob, category: 'lockout' });
  const applicant = await longTechnician(world, { approved: false });

  const thread = (await requester.call(chatRoutes.threads)).items.find(
    ({ requestId }) => requestId === underWay.id,
  );
  for (const person of [requester, technician])
    await person.call(chatRoutes.send, { params: thread, body: { body: LONG.note } });

  const textedPhone = world.newPhone();
  await addContact(requester, friend.user.displayName, friend.phone);
  await addContact(requester, 'Great-grandmother Wilhelmina', textedPhone);
  const alert = await sendAlert(requester, 'help_needed', { ...HOME, note: LONG.note });

  const landlord = await manager(world);
  const unit = await landlord.addUnit({ label: 'Penthouse 14B, Harborview North Tower' });
  await landlord.addUnits(4);
  await landlord.moveIn(unit, friend);
  await landlord.startCheck();

  return {
    ...{ requester, friend, technician, applicant, support, landlord },
    ...{ disputed, billed, unbilled, underWay, stuck, thread, alert, unit, qrUrl, textedPhone },
  };
}
