import { communityRoutes, planRoutes, residentRoutes } from '@repair/contract/community';

import { HOME } from './world';

export const ADDRESS = '795 Massachusetts Ave, Cambridge, MA 02139';

/** Someone who has bought a plan: a person with their own actions. */
export async function manager(world, plan = 'small') {
  const person = await world.person({ displayName: 'Mona Greer' });
  await person.call(planRoutes.buy, { body: { plan } });
  let added = 0;

  const unitBody = (fields = {}) => ({
    label: `Flat ${++added}`,
    address: ADDRESS,
    ...HOME,
    ...fields,
  });
  const addUnit = (fields?) => person.call(communityRoutes.addUnit, { body: unitBody(fields) });
  const invite = async ({ id }) =>
    (await person.call(communityRoutes.invite, { params: { id } })).invite.code;

  return {
    ...person,
    unitBody,
    addUnit,
    invite,
    async addUnits(count) {
      const units = [];
      while (units.length < count) units.push(await addUnit());
      return units;
    },
    /** Gives the person who accepted the unit's invite. */
    async moveIn(unit, given?) {
      const resident = given ?? (await world.person());
      await resident.call(residentRoutes.join, { body: { inviteCode: await invite(unit) } });
      return resident;
    },
    dashboard: () => person.call(communityRoutes.dashboard),
    startCheck: async () => (await person.call(communityRoutes.startCheck, { body: {} })).check,
  };
}
