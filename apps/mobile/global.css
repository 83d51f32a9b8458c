@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source('./src');
@import 'nativewind/theme';

@config './tailwind.config.js';

@theme {
  /* Pixels, so that a larger text size grows the text and leaves it the room. */
  --spacing: 4px;
  --radius-md: 6px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
}
