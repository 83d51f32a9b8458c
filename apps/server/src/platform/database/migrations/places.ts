export const places = /* sql */ `
`;
