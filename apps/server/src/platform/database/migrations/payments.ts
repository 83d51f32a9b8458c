export const payments = `select 1`;
