import { markup } from './markup';

/**
 * The phone's own typefaces cover all six languages, and its print engine can't load ours.
 * Nothing rests on colour or a background, which a clinic's printer may drop.
 */
export const STYLES = markup`<style>
  @page { margin: 0; }
  :root { --muted: #565866; --accent: #0e7490; --outside: #a34a06; --rule: 0.5pt solid #d3d6df; }
  * { margin: 0; padding: 0; box-sizing: border-box; }
  body {
    padding: 36pt 42pt 28pt;
    color: #1a1a2e;
    font: 9.5pt/1.42 -apple-system, Roboto, 'Noto Sans', sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }

  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 8pt; border-bottom: 1.5pt solid var(--accent); }
  h1 { color: var(--accent); font: 600 20pt/1.25 ui-serif, 'Noto Serif', serif; }
  h1:lang(hi), h1:lang(zh) { font-family: inherit; }
  .patient { font-size: 12pt; font-weight: 600; }
  .dates { flex: none; color: var(--muted); font-size: 9pt; text-align: right; }

  section { margin-top: 12pt; }
  .heading { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; margin-bottom: 3pt; }
  h2 { flex: none; color: var(--accent); font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; }
  h2:lang(hi), h2:lang(zh) { font-size: 9.5pt; letter-spacing: 0; }
  small { color: var(--muted); font-size: 8pt; }
  .questions small:not(:empty), .summary small:not(:empty) { padding: 0 5pt; border: var(--rule); border-radius: 6pt; color: var(--accent); font-size: 7.5pt; }
  b { font-weight: 600; }
  .more { margin-top: 1.5pt; color: var(--muted); font-size: 8pt; font-weight: 600; }
  .prose { white-space: pre-line; }
  .reason .prose { font-size: 11.5pt; }
  ol { padding-left: 17pt; }
  ol li + li { margin-top: 1.5pt; }
  li::marker { color: var(--accent); font-weight: 600; }

  table { width: 100%; border-collapse: collapse; }
  table, .medications ul { font-size: 8.5pt; line-height: 12pt; }
  th, td { padding: 1.5pt 8pt 1.5pt 0; border-bottom: var(--rule); text-align: left; vertical-align: top; }
  th { color: var(--muted); font-size: 8pt; font-weight: 400; }
  th, .flag, .date { white-space: nowrap; }
  .name, .result, .range, .change { min-width: 64pt; }
  td:last-child { padding-right: 0; }
  .flag, .change { color: var(--muted); }
  .result, .outside .flag { font-weight: 600; }
  .outside .result, .outside .flag { color: var(--outside); }

  ul { display: grid; column-gap: 14pt; list-style: none; }
  .medications ul { grid-template-columns: 1fr 1fr; }
  .medications li { padding: 1.5pt 0; border-bottom: var(--rule); }
  .trends ul { grid-template-columns: repeat(5, 1fr); column-gap: 8pt; }
  .trends li > * { display: block; }
  .trends b { font-size: 11.5pt; }
  svg { width: 84pt; height: 14pt; margin: 2pt 0; overflow: visible; fill: none; stroke: var(--accent); stroke-width: 0.8; stroke-linecap: round; stroke-linejoin: round; }

  footer { margin-top: 14pt; padding-top: 5pt; border-top: var(--rule); color: var(--muted); font-size: 7.5pt; }
</style>`;
