@import 'tailwindcss' source(none);
@import 'uniwind';
@import '@tcscan/theme/app.css';

@source './app';
@source './components';
@source './features';

@theme {
  --animate-rise: rise 220ms ease-out;
  @keyframes rise {
    from {
      transform: translateY(24px);
    }
  }
}

@layer base {
  html {
    background-color: var(--color-canvas);
  }
  :focus-visible {
    outline: 2px solid var(--color-ink);
    outline-offset: 2px;
  }
}
