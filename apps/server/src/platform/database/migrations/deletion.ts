export const deletion = `select 1`;
