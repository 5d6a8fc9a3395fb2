@import 'tailwindcss';
@import '@tcscan/theme/web.css';
@import '@fontsource/lato/400.css';
@import '@fontsource/lato/700.css';
@import '@fontsource/geist-mono/400.css';
@import '@fontsource/geist-mono/600.css';

@theme {
  --font-sans: 'Lato', system-ui, sans-serif;
  --font-mono: 'Geist Mono', ui-monospace, monospace;
}

@layer base {
  *,
  ::backdrop {
    border-color: var(--color-rule);
    scrollbar-color: var(--color-rule) transparent;
  }
  body {
    @apply bg-canvas text-sm text-ink antialiased;
  }
  :focus-visible {
    @apply outline-2 -outline-offset-2 outline-ink;
  }
  select {
    appearance: none;
    padding-right: 1.75rem !important;
    background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 12'%3E%3Cpath d='M2 4l4 4 4-4' fill='none' stroke='%23808080' stroke-width='1.5'/%3E%3C/svg%3E")
      right 0.6rem center / 0.75rem no-repeat;
  }
  button:enabled,
  select:enabled {
    cursor: pointer;
  }
}

@utility label {
  @apply font-mono text-xs tracking-wide text-ink-soft uppercase;
}

@utility fact {
  @apply font-mono text-xs text-ink-soft;
}

/* Text as its writer typed it, however long its words are and whichever way each line runs. */
@utility typed {
  @apply whitespace-pre-wrap wrap-anywhere;
  unicode-bidi: plaintext;
}
