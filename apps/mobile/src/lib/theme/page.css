html {
  color-scheme: light dark;
  background: var(--page);
}

/* The browser's `maxFontSizeMultiplier`. */
.capped-text {
  --text-xs: min(0.75rem, 15px);
  --text-sm: min(0.875rem, 18px);
  --text-base: min(1rem, 21px);
  --text-lg: min(1.125rem, 23px);
  --text-xl: min(1.25rem, 26px);
}

:root :focus-visible {
  outline: 2px solid var(--info-ink);
  outline-offset: 2px;
}

/* These fill their parent, which would clip a ring drawn outside them. */
:root :is(input, textarea, [role='main'], [role='tab'], [role='link']):focus-visible {
  outline-offset: -2px;
}

:root [role='dialog']:focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition-duration: 1ms !important;
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
  }
}
