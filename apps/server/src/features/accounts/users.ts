import type { Context } from '#platform/context';

export const loadUser = ({ db }: Context, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const findOrCreateUser = ({ db, clock, settings }: Context, phone: string) =>
  db
    .insertInto('users')
    .values({
      phone,
      created_at: clock.now(),
      role: settings.supportPhones.includes(phone) ? 'support' : 'requester',
    })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();
