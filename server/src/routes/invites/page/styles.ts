/** The colors, fonts and radii of the app's theme. */
export const PAGE_STYLES = `
@font-face { font-family: Barlow; font-weight: 500; font-display: swap; src: url(../fonts/text); }
@font-face { font-family: Barlow; font-weight: 700; font-display: swap; src: url(../fonts/text-bold); }
@font-face { font-family: 'Barlow Condensed'; font-weight: 700; font-display: swap; src: url(../fonts/display); }
@font-face {
  font-family: 'Barlow Condensed'; font-weight: 800; font-style: italic; font-display: swap;
  src: url(../fonts/wordmark);
}

:root {
  color-scheme: light dark;
  --background: #f4f6f9; --surface: #fff; --surface-raised: #ebeff4; --border: #dfe5ec;
  --text: #0f172a; --text-secondary: #55637a; --primary: #046b4e; --on-primary: #fff;
  --hero: #046b4e;
  --display-font: 'Barlow Condensed', system-ui, sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220; --surface: #162033; --surface-raised: #212e46; --border: #283650;
    --text: #f8fafc; --text-secondary: #9faec4; --primary: #34d399; --on-primary: #04281c;
  }
}
.basketball { --hero: #c2410c; }
.soccer { --hero: #15803d; }
.volleyball { --hero: #1d4ed8; }
.pickleball { --hero: #0f766e; }
.football { --hero: #9f1239; }
.ultimate { --hero: #6d28d9; }
.unavailable { --hero: #55637a; }

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 500 1rem/1.4 Barlow, system-ui, sans-serif; }
main { display: flex; flex-direction: column; gap: 16px; max-width: 430px; margin: auto; padding: 24px 16px 32px; }

.wordmark { font: italic 800 2.125rem/1 var(--display-font); text-transform: uppercase; }
.wordmark span { color: var(--primary); }
.label { font-size: 0.75rem; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.hint { color: var(--text-secondary); text-align: center; text-wrap: balance; }

.hero {
  position: relative; isolation: isolate; overflow: hidden;
  display: flex; flex-direction: column; justify-content: flex-end; gap: 4px;
  min-height: min(34vh, 280px); padding: 24px; border-radius: 16px;
  background: var(--hero) linear-gradient(135deg, transparent, #0b12208c); color: #fff;
}
.hero svg {
  position: absolute; z-index: -1; top: -24px; right: -96px; width: 400px; transform: rotate(-14deg);
  fill: none; stroke: #fff; stroke-width: 1.2; opacity: 0.16;
}
.hero img { width: 72px; height: 72px; margin-bottom: 12px; border: 2px solid; border-radius: 16px; object-fit: cover; }
h1 { font: 700 clamp(2.125rem, 12vw, 3rem) / 1 var(--display-font); overflow-wrap: anywhere; }

.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.code {
  font: 700 clamp(2.125rem, 12vw, 3rem) / 1.2 var(--display-font); letter-spacing: 0.12em; text-align: center;
  overflow-wrap: anywhere; -webkit-user-select: all; user-select: all;
}

.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 16px;
  border: 1px solid var(--border); border-radius: 14px; background: var(--surface-raised);
  color: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button.primary { border: 0; background: var(--primary); color: var(--on-primary); font-size: 1.125rem; }
.button:active { opacity: 0.8; }
.button:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
footer { display: flex; flex-wrap: wrap; gap: 12px; margin-top: 8px; }
footer .hint { width: 100%; }
footer .button { flex: 1; }
`;
