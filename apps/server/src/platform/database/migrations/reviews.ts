export const reviews = `select 1`;
