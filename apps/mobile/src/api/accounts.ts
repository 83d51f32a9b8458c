import { accountRoutes, type UserChanges } from '@repair/contract/accounts';
import { providerSignInRoutes } from '@repair/contract/provider-sign-in';
import { queryOptions, useMutation } from '@tanstack/react-query';

import { call } from '@/api/client';
import { replaceQueryData } from '@/api/query-client';
import { setUser } from '@/stores/session';

/** Screens read the user with `useUser`, which this query keeps current. */
export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => call(accountRoutes.me, { signal }),
});

export const useStartSignIn = () =>
  useMutation({
    mutationFn: (body: { phone: string }) => call(accountRoutes.startSignIn, { body }),
  });

/** Gives a session, to be passed to `signIn`. */
export const useVerifySignIn = () =>
  useMutation({
    mutationFn: ({ ticket, ...body }: { phone: string; code: string; ticket?: string }) =>
      ticket
        ? call(providerSignInRoutes.link, { body: { ...body, ticket } })
        : call(accountRoutes.verifySignIn, { body }),
  });

export const useUpdateMe = () =>
  useMutation({
    mutationFn: (body: UserChanges) => call(accountRoutes.updateMe, { body }),
    onSuccess: (user) => {
      replaceQueryData(meQuery.queryKey, user);
      setUser(user);
    },
  });

export const useSignOutOthers = () =>
  useMutation({ mutationFn: () => call(accountRoutes.signOutOthers) });
