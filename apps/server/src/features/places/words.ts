export const toWords = (text: string) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
