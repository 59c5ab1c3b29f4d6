import type { Phone, Scene } from '../scene';

const openJournal = ({ openTab }: Phone): Promise<void> => openTab('Journal');

async function openNote(phone: Phone): Promise<void> {
  await openJournal(phone);
  await phone.tap(/Late dinner/);
}

export const scenes: Scene[] = [
  { name: 'journal', steps: openJournal },
  { name: 'journal-empty', scenario: { data: 'empty' }, steps: openJournal },
  { name: 'journal-note', steps: openNote },
  {
    name: 'journal-new',
    async steps(phone) {
      await openJournal(phone);
      await phone.tap(phone.t('journal.new'));
    },
  },
  {
    name: 'journal-delete',
    async steps(phone) {
      await openNote(phone);
      await phone.tap(phone.t('common.delete'));
    },
  },
];
