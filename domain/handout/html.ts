import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { markup, type Markup } from './markup';
import { LAB_COLUMNS, sectionsOn, type LabLine, type Page, type TrendLine } from './page';
import { STYLES } from './styles';
import type { SectionName } from './types';

const SPARKLINE = { width: 84, height: 14 };

function labRow(lab: LabLine): Markup {
  const cells = LAB_COLUMNS.map((column) => markup`<td class="${column}">${lab[column]}</td>`);
  return markup`<tr class="${lab.outside ? 'outside' : ''}">${cells}</tr>`;
}

function labTable({ labs, labColumns }: Page): Markup {
  const heads = LAB_COLUMNS.map((column) => markup`<th>${labColumns[column]}</th>`);
  return markup`<table><tr>${heads}</tr>${labs.entries.map(labRow)}</table>`;
}

function sparkline(days: TrendLine['days']): Markup {
  const { width, height } = SPARKLINE;
  const values = days.filter((value) => value !== null);
  const x = scaleLinear([0, days.length - 1], [0, width]);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [height, 0]);
  const path = line<number | null>()
    .defined((value) => value !== null)
    .x((_, day) => x(day))
    .y((value) => y(value ?? 0));
  return markup`<svg viewBox="${`0 0 ${width} ${height}`}"><path d="${path(days) ?? ''}"/></svg>`;
}

function trendTile({ name, average, before, days }: TrendLine): Markup {
  return markup`<li><small>${name}</small><b>${average}</b>${sparkline(days)}<small>${before}</small></li>`;
}

const BODIES: Record<SectionName, (page: Page) => Markup> = {
  reason: ({ reason, proseLanguage }) =>
    markup`<p class="prose" lang="${proseLanguage}">${reason.entries}</p>`,
  questions: ({ questions, proseLanguage }) =>
    markup`<ol lang="${proseLanguage}">${questions.entries.map((text) => markup`<li>${text}</li>`)}</ol>`,
  summary: ({ summary, proseLanguage }) =>
    markup`<p class="prose" lang="${proseLanguage}">${summary.entries}</p>`,
  labs: labTable,
  medications: ({ medications: { entries } }) =>
    markup`<ul>${entries.map(({ name, details }) => markup`<li><b>${name}</b> ${details}</li>`)}</ul>`,
  trends: ({ trends }) => markup`<ul>${trends.entries.map(trendTile)}</ul>`,
};

function section(page: Page, name: SectionName): Markup {
  const { heading, note, more } = page[name];
  return markup`
    <section class="${name}">
      <div class="heading"><h2>${heading}</h2><small>${note}</small></div>
      ${BODIES[name](page)}
      ${more && markup`<p class="more">${more}</p>`}
    </section>`;
}

export function pageHtml(page: Page): string {
  return markup`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${page.title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <div><h1>${page.title}</h1><p class="patient">${page.name}</p></div>
          <div class="dates">${page.dates.map((date) => markup`<p>${date}</p>`)}</div>
        </header>
        ${sectionsOn(page).map((name) => section(page, name))}
        <footer>${page.disclaimer}</footer>
      </body>
    </html>`.source;
}
