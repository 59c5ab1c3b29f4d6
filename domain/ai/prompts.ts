import type { Language } from '../language';
import { FORMAT_REMINDER, GROUND_RULES, REPLY_LANGUAGES, TASKS } from './instructions';
import type { ExplainItem, Material, Prompt, Turn, WriteKind } from './requests';
import type { Summary } from './summaries';
import { ageText, summaryText } from './summaryText';

const ASKED_TO_EXPLAIN = 'Explain my lab results.';

const paragraphs = (parts: string[]): string => parts.filter(Boolean).join('\n\n');

const tagged = (tag: string, text = ''): string => text && `<${tag}>\n${text}\n</${tag}>`;

const summariesBlock = (summaries: Summary[]): string =>
  tagged('summaries', paragraphs(summaries.map(summaryText)) || 'None.');

function instructionsFor(task: keyof typeof TASKS, language: Language): string {
  return paragraphs([GROUND_RULES, TASKS[task], REPLY_LANGUAGES[language]]);
}

function messageOf(turn: Turn): Prompt['messages'][number] {
  if (turn.role === 'ai') return { role: 'assistant', content: turn.text };
  const age = turn.daysAgo > 0 ? `(Written ${ageText(turn.daysAgo)})\n` : '';
  return { role: 'user', content: age + (turn.text ?? ASKED_TO_EXPLAIN) };
}

export function chatPrompt(turns: Turn[], summaries: Summary[], language: Language): Prompt {
  return {
    instructions: paragraphs([instructionsFor('chat', language), summariesBlock(summaries)]),
    messages: turns.map(messageOf),
  };
}

export function writePrompt(material: Material, kind: WriteKind, language: Language): Prompt {
  const content = paragraphs([
    tagged(kind === 'visit' ? 'reason' : 'document', material.text),
    tagged('medications', material.medications?.join('\n')),
    summariesBlock(material.summaries),
  ]);
  return { instructions: instructionsFor(kind, language), messages: [{ role: 'user', content }] };
}

export function explainPrompt({ kind, items }: ExplainItem, language: Language): Prompt {
  const texts = kind === 'labs' ? items.map(summaryText) : items;
  const content = paragraphs(texts.map((text, index) => tagged('item', `${index + 1}. ${text}`)));
  return { instructions: instructionsFor(kind, language), messages: [{ role: 'user', content }] };
}

export function withReminder(prompt: Prompt): Prompt {
  return { ...prompt, instructions: paragraphs([prompt.instructions, FORMAT_REMINDER]) };
}
