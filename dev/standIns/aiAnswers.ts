/** Replies made only from what a request holds, so that the preview shows what the AI was told. */
import type { AiAccount } from '@/domain/ai/account';
import type { ExplainItem, Material, WriteKind } from '@/domain/ai/requests';
import type { LabSummary, Summary } from '@/domain/ai/summaries';
import { searchBiomarkers } from '@/domain/labs/catalogue';
import type { Language } from '@/domain/language';
import { translatorFor } from '@/locales/translator';
import { createAiClient } from '@/services/ai/client';
import type { AiClient, AiTransport } from '@/services/ai/types';
import { SENTENCES } from './aiSentences';

function isOutside(summary: Summary): boolean {
  if (summary.kind === 'tag') return false;
  if (summary.kind === 'signal') return (summary.days[0]?.position ?? 'inside') !== 'inside';
  return (summary.outcomes[0]?.flag ?? 'in') !== 'in';
}

function describe(summary: Summary, language: Language): string {
  const { t } = translatorFor(language);
  if (summary.kind === 'tag') return '';
  if (summary.kind === 'signal') {
    const position = summary.days[0]?.position ?? 'inside';
    return `**${t(`reads.signals.${summary.type}`)}**: ${t(`reads.positions.${position}`)}`;
  }
  const name = searchBiomarkers(summary.name)[0]?.names[language] ?? summary.name;
  const flag = summary.outcomes[0]?.flag;
  return `**${name}**: ${flag ? t(`labs.flags.${flag}`) : t('labs.noRange')}`;
}

function chatAnswer(summaries: Summary[], language: Language): string {
  const { standsOut, steady, closing } = SENTENCES[language];
  const lines = summaries.filter(isOutside).map((summary) => `- ${describe(summary, language)}`);
  return lines.length > 0 ? [standsOut, lines.join('\n'), closing].join('\n\n') : steady;
}

function writeAnswer(material: Material, kind: WriteKind, language: Language): string {
  const { steady, closing, questions } = SENTENCES[language];
  const outside = material.summaries.filter(isOutside).map((item) => describe(item, language));
  const findings = outside.length > 0 ? `${outside.join('. ').replaceAll('*', '')}.` : steady;
  if (kind !== 'visit' && kind !== 'document') return `${findings} ${closing}`;

  const opening = material.text?.replace(/\s+/g, ' ').slice(0, 240) ?? '';
  return JSON.stringify({ summary: `${opening} ${findings}`, questions });
}

function explainLab(lab: LabSummary, language: Language): string {
  return searchBiomarkers(lab.name)[0]?.about[language] ?? describe(lab, language);
}

function explainAnswer({ kind, items }: ExplainItem, language: Language): string {
  const { outside, medication, closing, questions } = SENTENCES[language];
  const [summary, ...texts] =
    kind === 'labs'
      ? [
          `${outside} ${items.filter(isOutside).length}/${items.length}. ${closing}`,
          ...items.map((lab) => explainLab(lab, language)),
        ]
      : [items.join('; '), ...items.map((line) => `${line}. ${medication}`)];
  const explanations = texts.map((text, index) => ({ item: index + 1, text }));
  return JSON.stringify({ summary, explanations, questions });
}

/** The app's own client, over a wire that is handed each request's answer beforehand. */
export function answeringOver(wire: (account: AiAccount, answer: string) => AiTransport): AiClient {
  const saying = (account: AiAccount, answer = ''): AiClient =>
    createAiClient(wire(account, answer));
  return {
    listModels: (account) => saying(account).listModels(account),
    write: (summary, kind, call) =>
      saying(call.account, writeAnswer(summary, kind, call.language)).write(summary, kind, call),
    chat: (messages, context, call) =>
      saying(call.account, chatAnswer(context, call.language)).chat(messages, context, call),
    explain: (item, call) =>
      saying(call.account, explainAnswer(item, call.language)).explain(item, call),
  };
}

export const instantAi = answeringOver((_account, answer) => ({
  listModels: async () => [],
  complete: async () => answer,
}));
