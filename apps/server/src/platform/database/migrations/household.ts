export const household = /* sql */ `
`;
