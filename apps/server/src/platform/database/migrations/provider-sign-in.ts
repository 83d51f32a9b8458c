export const providerSignIn = `select 1`;
