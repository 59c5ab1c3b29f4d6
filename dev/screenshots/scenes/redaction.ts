import type { Phone, Scene } from '../scene';

const MESSAGES = {
  english: 'Dr. Lee saw me on 3 May and mentioned my ferritin.',
  german: 'Frau Dr. Wiesinger (Tel. 0561 4478120) hat mir am 14.11. Ramipril 1-0-1 verschrieben.',
  hindi: 'डॉ. शर्मा ने ३ मई को मेरी पत्नी सुनीता का फेरिटिन कम बताया।',
  chinese: '王医生5月3日说我女儿李雨桐的铁蛋白偏低。',
};

const LETTER = `Dear Dr Whitcombe,
Re: Mrs Harriet Osei, DOB 14/02/1959
8 Quarry Lane, Bristol BS8 2QN
I saw Harriet on 12 October 2026 with her son Kofi. Her blood pressure was 142/88. She has Hashimoto thyroiditis and takes levothyroxine 75 mcg. Please call 0117 496 0381 with any questions.
`.repeat(6);

async function preview({ openTab, tap, type, see, t }: Phone, text: string): Promise<void> {
  await openTab('Ask');
  await tap(t('ask.new'));
  await type(t('ask.field'), text);
  await tap(t('ask.send'));
  await see(t('redaction.youWrote'));
}

export const scenes: Scene[] = [
  ...Object.entries(MESSAGES).map(([language, text]) => ({
    name: `redaction-${language}`,
    steps: (phone: Phone) => preview(phone, text),
  })),
  {
    name: 'redaction-edited',
    async steps(phone) {
      await preview(phone, MESSAGES.english);
      await phone.type(
        phone.t('redaction.willBeSent'),
        '[NAME] saw me on [249 days ago] and told Maria.',
      );
      await phone.tap(phone.t('redaction.send'));
    },
  },
  { name: 'redaction-long', steps: (phone) => preview(phone, LETTER) },
  {
    name: 'redaction-long-sent',
    async steps(phone) {
      await preview(phone, LETTER);
      await phone.tap(phone.t('redaction.willBeSent'), 'radio');
    },
  },
  {
    name: 'redaction-hidden-words',
    async steps({ tap, type, see, t }) {
      await tap(t('settings.title'));
      await tap(t('redaction.words.title'));
      await type(t('redaction.words.field'), 'Harriet Osei, Clifton Bakery');
      await tap(t('common.add'));
      await see(t('redaction.words.hint'));
    },
  },
];
