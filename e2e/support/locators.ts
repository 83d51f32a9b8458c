// Screens lower in the stack stay in the page, hidden. These find only what a person can see.

export const button = (within, name) => within.getByRole('button', { name });
export const field = (within, name) => within.getByRole('textbox', { name });
export const tab = (within, name) => within.getByRole('tab', { name });
export const sheet = (page, name) => page.getByRole('dialog', { name });
export const screenTitle = (page) => page.getByRole('heading', { level: 1 });

export const visibleText = (within, text, options?) =>
  within.getByText(text, options).filter({ visible: true });
