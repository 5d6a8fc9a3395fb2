/* Written from src/tokens.ts by `npm run generate -w packages/theme`. */
@theme {
  --radius-control: 3px;
  --radius-card: 10px;
  --radius-sheet: 20px;
  --font-body: Lato_400Regular;
  --font-strong: Lato_700Bold;
  --font-mono: GeistMono_400Regular;
  --font-mono-strong: GeistMono_600SemiBold;
}
@layer theme {
  :root {
    @variant dark {
      --color-canvas: #070707;
      --color-surface: #101010;
      --color-well: #191919;
      --color-overlay: #232323;
      --color-rule: #2c2c2c;
      --color-ink: #f2f2f2;
      --color-ink-soft: #a4a4a4;
      --color-gain: #2fca6f;
      --color-loss: #c6916e;
      --color-danger: #f2716a;
      --color-scrim: #000000d9;
    }
    @variant light {
      --color-canvas: #f5f5f5;
      --color-surface: #ffffff;
      --color-well: #ebebeb;
      --color-overlay: #e1e1e1;
      --color-rule: #d1d1d1;
      --color-ink: #121212;
      --color-ink-soft: #5d5d5d;
      --color-gain: #006e33;
      --color-loss: #8a4f22;
      --color-danger: #be222a;
      --color-scrim: #00000080;
    }
  }
}
