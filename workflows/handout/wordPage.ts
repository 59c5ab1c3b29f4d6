import type { MoreWords } from '@/domain/handout/fit';
import type { LabLine, Page, Section } from '@/domain/handout/page';
import { splitSentences } from '@/domain/handout/sentences';
import type { HandoutChoices, SectionName } from '@/domain/handout/types';
import { BASELINE_WINDOW_DAYS } from '@/domain/reads/baseline';
import type { Wording } from '@/locales/wording';
import type { SignalWording } from '../reads/signalWords';
import { labLines, medicationLine, trendLines } from './lines';
import type { HandoutRecords } from './records';

/** The whole handout, however long. `wording` is in the handout's language, not the app's. */
export function wordPage(
  { doc, date, labs, medications, trends, trendDays }: HandoutRecords,
  { name, language, paper, sections }: HandoutChoices,
  wording: SignalWording,
): Page {
  const { t, format } = wording;
  const aiTag = doc.aiGenerated ? t('common.aiGenerated') : '';

  function section<Entry>(sectionName: SectionName, entries: Entry[], note = ''): Section<Entry> {
    const heading = t(`handout.sections.${sectionName}`);
    return { heading, note, entries: sections.includes(sectionName) ? entries : [], more: '' };
  }

  return {
    language,
    proseLanguage: doc.language,
    paper,
    preparedOn: date,
    title: t(`handout.page.titles.${doc.kind}`),
    name,
    dates: [
      ...(doc.visitOn
        ? [t('handout.page.visitOn', { date: format.date(doc.visitOn, 'long') })]
        : []),
      t('handout.page.preparedOn', { date: format.date(date, 'long') }),
    ],
    reason: {
      ...section('reason', splitSentences(doc.subject)),
      heading: t(doc.kind === 'document' ? 'handout.page.document' : 'handout.sections.reason'),
    },
    questions: section('questions', doc.questions, aiTag),
    summary: section('summary', splitSentences(doc.output), aiTag),
    labs: section('labs', labLines(labs, wording), t('handout.page.labsNote')),
    labColumns: t('handout.page.labColumns', { returnObjects: true }),
    medications: section(
      'medications',
      medications.map((medication) => medicationLine(medication, date, wording)),
    ),
    trends: section(
      'trends',
      trendLines(trends, trendDays, wording),
      t('handout.page.trendsNote', { days: BASELINE_WINDOW_DAYS }),
    ),
    disclaimer: t('handout.page.disclaimer'),
  };
}

export function moreWords({ t }: Wording): MoreWords {
  const sentences = (left: string[]): string =>
    t('handout.page.moreSentences', { count: left.length });
  const items = (left: unknown[]): string => t('handout.page.more', { count: left.length });
  function labs(left: LabLine[]): string {
    const outside = left.filter((lab) => lab.outside).length;
    return outside > 0 ? t('handout.page.moreLabs', { count: left.length, outside }) : items(left);
  }
  return { reason: sentences, questions: items, summary: sentences, labs, medications: items };
}
