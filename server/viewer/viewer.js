import { openLink } from './link.js';
import { drawSheet } from './sheet.js';
import { STRINGS } from './strings.js';

const element = (id) => document.getElementById(id);

/** `shown`, or the name of the message that stands in the handout's place. */
let state = 'opening';

function render() {
  const strings = STRINGS[element('language').value];
  document.documentElement.lang = strings.tag;
  document.title = `${strings.handout} · Nadilo`;
  for (const id of ['print', 'download', 'retry', 'privacy']) element(id).textContent = strings[id];
  element('language').ariaLabel = strings.language;
  element('sheet').ariaLabel = strings.handout;
  element('download').download = `${strings.handout}.pdf`;

  document.querySelector('main').ariaBusy = state === 'opening';
  const message = strings.messages[state];
  element('title').textContent = message?.title;
  element('line').textContent = message?.line;
  element('message').hidden = !message;
  element('retry').hidden = !['unreachable', 'notDrawn'].includes(state);
  element('actions').hidden = !['shown', 'notDrawn'].includes(state);
  for (const id of ['sheet', 'print', 'privacy']) element(id).hidden = state !== 'shown';
}

async function showHandout() {
  const { pdf, problem } = await openLink(location.hash);
  if (problem) return problem;
  element('download').href = URL.createObjectURL(new Blob([pdf], { type: 'application/pdf' }));
  return drawSheet(element('sheet'), pdf).then(
    () => 'shown',
    () => 'notDrawn',
  );
}

function offerLanguages(select) {
  select.append(...Object.entries(STRINGS).map(([code, { name }]) => new Option(name, code)));
  const spoken = navigator.languages.map((tag) => tag.split('-')[0]);
  select.value = spoken.find((code) => code in STRINGS) ?? 'en';
  select.addEventListener('change', render);
}

offerLanguages(element('language'));
element('print').addEventListener('click', () => window.print());
element('retry').addEventListener('click', () => location.reload());
// Another link pasted into this tab must never leave the last patient's page on show.
window.addEventListener('hashchange', () => location.reload());

render();
showHandout().then((outcome) => {
  state = outcome;
  render();
});
