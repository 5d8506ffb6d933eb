@font-face {
  font-family: Nunito;
  src: url('nunito-latin.woff2') format('woff2');
  font-weight: 200 1000;
  font-display: swap;
}

/* Tokens. The values are those of the app. */

:root {
  --background: #eff6f3;
  --surface: #fff;
  --outline: #d8e4df;
  --heading-text: #10231f;
  --body-text: #24342f;
  --secondary-text: #566f68;
  --primary: #0b6b5d;
  --on-primary: #fff;
  --primary-container: #dcf1ea;
  --highlight: #f58f63;
  --warning: #9c3d17;
  --warning-container: #fde9df;
  --practice: #1f6fa8;
  --practice-container: #e0effa;
  --tournament: #5b54b8;
  --tournament-container: #eae8fb;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0d1715;
    --surface: #172522;
    --outline: #2a3c38;
    --heading-text: #f1f7f5;
    --body-text: #dce8e4;
    --secondary-text: #9ab1aa;
    --primary: #5fd0b8;
    --on-primary: #06231d;
    --primary-container: #173b34;
    --warning: #ffb08c;
    --warning-container: #3d2318;
    --practice: #8cc6f2;
    --practice-container: #16303f;
    --tournament: #b9b3f7;
    --tournament-container: #272549;
  }
}

.tone-warning { --tone: var(--warning); --tone-container: var(--warning-container); }
.tone-practice { --tone: var(--practice); --tone-container: var(--practice-container); }
.tone-tournament { --tone: var(--tournament); --tone-container: var(--tournament-container); }
.tone-other, .cancelled .date { --tone: var(--secondary-text); --tone-container: var(--background); }

.gradient-0 { --gradient: #13806c, #08493f; }
.gradient-1 { --gradient: #2478b3, #143f66; }
.gradient-2 { --gradient: #6a62cb, #38327f; }
.gradient-3 { --gradient: #bc552a, #7a2e12; }
.gradient-4 { --gradient: #b54275, #6b1f43; }
.gradient-5 { --gradient: #547b22, #2f4a10; }
.gradient-6 { --gradient: #52728a, #273b49; }

/* Text */

* { box-sizing: border-box; min-width: 0; margin: 0; }

body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 100dvh;
  padding: 12px 16px;
  background: var(--background);
  color: var(--body-text);
  font: 500 1rem/1.5 Nunito, system-ui, sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1, h2, h3 { color: var(--heading-text); font-weight: 800; line-height: 1.25; }
h1 { font-size: min(1.75rem, 14vw); font-weight: 900; text-wrap: balance; }
h2 { font-size: 1.1875rem; }
h3, .rows h2 { font-size: 1.0625rem; }
strong { color: var(--heading-text); font-weight: 800; }
a { color: var(--primary); font-weight: 700; text-underline-offset: 3px; }
a:focus-visible { outline: 3px solid var(--primary); outline-offset: 3px; }
ul, ol { display: grid; gap: 8px; padding-left: 1.5em; }
::marker { color: var(--primary); font-weight: 800; }

.secondary, .lead, .note, .label { color: var(--secondary-text); font-weight: 600; }
.lead { font-size: 1.125rem; }
.note { padding: 0 16px; font-size: 0.9375rem; text-align: center; text-wrap: balance; }
.label { font-size: 0.8125rem; font-weight: 800; letter-spacing: 0.06em; text-transform: uppercase; }

/* Layout */

main { display: grid; gap: 16px; width: 100%; max-width: 44rem; margin: 0 auto auto; }
main.narrow { max-width: 28rem; }
.page-title { display: grid; gap: 4px; padding: 8px 4px 0; }
.page-title .secondary { font-size: 0.9375rem; text-wrap: balance; }
.site-header, .site-footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 16px; }
.site-header a, .site-footer a { display: flex; align-items: center; gap: 10px; min-height: 44px; text-decoration: none; }
.site-footer { padding-top: 16px; }
.site-footer a { justify-content: center; min-width: 44px; color: var(--secondary-text); font-size: 0.875rem; }
.site-footer a:hover { text-decoration: underline; }
.brand { color: var(--heading-text); font-size: 1.5rem; font-weight: 900; }
.hero { display: grid; gap: 16px; padding: 32px 0 16px; text-align: center; text-wrap: balance; }
.hero h1 { font-size: min(2.125rem, 16vw); line-height: 1.15; }

/* Components */

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(16 35 31 / 8%);
}

.rows { gap: 0; padding: 0 16px; }
.rows > li { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 14px; padding: 16px 0; }
.rows > li + li { border-top: 1px solid var(--outline); }
/* In large text, the basis moves the text below its tile. */
.rows > li > div { flex: 1 1 11rem; }

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile, .badge { flex: none; background: var(--tone-container, var(--primary-container)); color: var(--tone, var(--primary)); }
.tile { display: grid; place-content: center; width: 3.25rem; min-height: 3.25rem; border-radius: 14px; text-align: center; }
.tile .icon { font-size: 1.375rem; }
.badge { padding: 2px 10px; border-radius: 999px; font-size: 0.8125rem; font-weight: 800; }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.0625rem;
  font-weight: 800;
  text-decoration: none;
}

.button:hover { filter: brightness(0.96); }
.button:active { filter: brightness(0.88); }
.button.tonal { min-height: 46px; background: var(--primary-container); color: var(--primary); font-size: 0.9375rem; }
.button-row { display: flex; flex-wrap: wrap; gap: 8px; }
.button-row .button { flex: 1 1 auto; padding-inline: 14px; }

.message { justify-items: center; padding: 36px 24px; text-align: center; }
.message h1 { font-size: min(1.5rem, 13vw); }
.message .button { margin-top: 8px; }
.illustration { width: 140px; height: 120px; margin-bottom: 8px; fill: var(--primary-container); }
.illustration circle { fill: var(--highlight); }
.illustration .empty-cell { fill: none; stroke: var(--primary); stroke-width: 2; stroke-dasharray: 6 6; stroke-linecap: round; }

/* Invite */

.invite { padding-top: 0; overflow: hidden; text-align: center; }
.invite h1 { font-size: clamp(1.25rem, 7.5vw, 1.75rem); }
.invite .button { margin-top: 4px; }

.banner {
  height: 104px;
  margin: 0 -20px -72px;
  background:
    repeating-radial-gradient(circle at 88% 30%, transparent 0 34px, rgb(255 255 255 / 12%) 35px 36px, transparent 37px),
    linear-gradient(135deg, var(--gradient));
}

.avatar {
  display: grid;
  place-content: center;
  justify-self: center;
  width: 112px;
  height: 112px;
  border: 4px solid var(--surface);
  border-radius: 32px;
  background: linear-gradient(135deg, var(--gradient)) padding-box;
  color: #fff;
  font-size: 40px;
  object-fit: cover;
}

.steps { gap: 16px; }
.steps li > * + * { margin-top: 10px; }

.code {
  padding: 10px 8px;
  border: 2px dashed var(--outline);
  border-radius: 14px;
  background: var(--background);
  color: var(--heading-text);
  font-size: clamp(1.125rem, 6vw, 1.5rem);
  font-weight: 900;
  letter-spacing: 0.1em;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}

/* Schedule */

.month .label { padding: 8px 4px; break-after: avoid; }
.event { break-inside: avoid; }
.date { min-height: 3.625rem; font-size: 0.75rem; font-weight: 800; line-height: 1.2; text-transform: uppercase; }
.date b { font-size: 1.375rem; font-weight: 900; }
.event-title { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 2px 8px; }
.details { display: grid; gap: 2px 20px; margin-top: 4px; color: var(--secondary-text); font-weight: 600; }
.details p { display: flex; gap: 8px; }
.details .icon { width: 1em; height: 1.5em; }
.event-time { color: var(--body-text); font-weight: 700; text-wrap: balance; }
.cancelled h3, .cancelled .event-time { color: var(--secondary-text); text-decoration: line-through; }

@media (min-width: 40rem), print {
  .details { display: flex; flex-wrap: wrap; }
}

@media screen and (min-width: 40rem) {
  body { gap: 20px; padding-top: 32px; }
  .card:not(.rows, .invite, .message) { padding: 24px 28px; }
  .page-title h1 { font-size: 2.125rem; }
}

@media print {
  :root { font-size: 10.5pt; }
  body, main { display: block; max-width: none; min-height: 0; padding: 0; background: none; }
  main > * { margin-bottom: 12px; }
  .site-header, .site-footer, .screen-only { display: none; }
  .card { display: block; padding: 0 4px; box-shadow: none; }
  .rows > li { padding: 6px 0; }
  .tile, .badge { border: 1px solid var(--outline); background: none; }
  .date { min-height: 3rem; }
}

@page { margin: 15mm; }
