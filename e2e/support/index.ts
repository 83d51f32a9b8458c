export { expectAccessible, snap } from './appearance';
export { test } from './fixtures';
export { button, field, screenTitle, sheet, tab, visibleText } from './locators';
export { setReachable } from './network';
export { expect } from '@playwright/test';
