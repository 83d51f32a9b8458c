import { supportRoutes } from '@repair/contract/support';
import { expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';

const world = useTestServer();

test('support finds a technician by the start of a business name or licence, once', async () => {
  await world.technician({ displayName: 'Al', businessName: 'Quay Roofs', licenceNo: 'QU-1' });
  await world.technician({ displayName: 'Bo', businessName: 'Acme Drains', licenceNo: 'QU-2' });
  await world.technician({ displayName: 'Cy', businessName: 'Old Quay Glass', licenceNo: 'X-3' });
  const agent = await world.support();
  const find = async (search) =>
    (await agent.call(supportRoutes.findTechnicians, { query: { search } })).items.map(
      ({ name }) => name,
    );

  expect(await find('qu')).toEqual(['Bo', 'Al']);
  expect(await find('OLD')).toEqual(['Cy']);
  expect(await find('%%')).toEqual([]);
});
