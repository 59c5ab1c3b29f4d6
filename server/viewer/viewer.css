:root {
  --page: #f2f3f7;
  --card: #ffffff;
  --hairline: #0000001a;
  --shadow: #26304f38;
  --text: #1a1a2e;
  --secondary: #4a4c58;
  --accent: #0e7490;
  --tint: #0e749012;
  --on-accent: #ffffff;
  --column: 880px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #161619;
    --card: #1f1f22;
    --hairline: #ffffff1f;
    --shadow: #0000008c;
    --text: #e8e8f0;
    --secondary: #b4b4c6;
    --accent: #22d3ee;
    --tint: #22d3ee14;
    --on-accent: #0d2a2e;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--secondary);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}

header {
  background: var(--card);
  border-bottom: 1px solid var(--hairline);
}

.bar,
main,
footer {
  max-width: var(--column);
  margin: 0 auto;
  padding: 12px 16px;
}

.bar,
#actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.bar {
  min-height: 68px;
}

.name,
h1 {
  font:
    600 1.4rem/1.3 ui-serif,
    Georgia,
    'Noto Serif',
    serif;
}

.name {
  flex: 1;
  color: var(--accent);
}

main {
  padding-top: 24px;
}

.button,
select {
  min-height: 44px;
  padding: 0 14px;
  border-radius: 13px;
  font: inherit;
  font-size: 0.9rem;
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  border: 1px solid var(--accent);
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

.primary {
  background: var(--accent);
  color: var(--on-accent);
}

select {
  border: 1px solid var(--hairline);
  background: var(--card);
  color: var(--text);
}

.card {
  max-width: 480px;
  margin: 10vh auto;
  padding: 32px 24px 24px;
  border-top: 2px solid var(--accent);
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 4px 12px var(--shadow);
  text-align: center;
}

h1 {
  margin: 0;
  color: var(--text);
}

footer {
  font-size: 0.85rem;
  text-align: center;
}

#sheet {
  position: relative;
  overflow: hidden;
  box-shadow: 0 4px 16px var(--shadow);
}

#sheet img {
  display: block;
  width: 100%;
}

/* The page's words, unseen over their picture, to select or have read aloud. pdf.js places them. */
.words {
  --min-font-size: 1;
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  inset: 0;
  line-height: 1;
  text-size-adjust: none;
  forced-color-adjust: none;
}

.words > * {
  position: absolute;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height));
  white-space: pre;
  transform: scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

.words ::selection {
  background: #0891b240;
}

@page {
  margin: 0;
}

@media print {
  header,
  footer,
  .words {
    display: none;
  }

  body {
    background: white;
  }

  /* One sheet, also when the printer holds the other paper size. */
  #sheet {
    position: fixed;
    inset: 0;
    box-shadow: none;
  }

  #sheet img {
    height: 100%;
    object-fit: contain;
  }
}
