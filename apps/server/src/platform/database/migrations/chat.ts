export const chat = /* sql */ `
`;
