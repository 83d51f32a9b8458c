export const alerts = /* sql */ `
`;
