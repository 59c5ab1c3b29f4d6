import type { Phone, Scene } from '../scene';

const QUESTION = 'Dr. Lee saw me on 3 May and mentioned my ferritin. Could it be why I am tired?';

async function write(phone: Phone, question = QUESTION): Promise<void> {
  await phone.openTab('Ask');
  await phone.tap(phone.t('ask.new'));
  await phone.type(phone.t('ask.field'), question);
}

async function confirm({ see, tap, t }: Phone): Promise<void> {
  await see(t('redaction.summaries'));
  await tap(t('redaction.send'));
}

async function ask(phone: Phone): Promise<void> {
  await write(phone);
  await phone.tap(phone.t('ask.send'));
  await confirm(phone);
}

async function getAnswer(phone: Phone): Promise<void> {
  await ask(phone);
  await phone.see(phone.t('ask.copy'));
}

async function openAccount({ tap, t }: Phone): Promise<void> {
  await tap(t('settings.title'));
  await tap(t('ai.settings.title'));
}

async function openSentLog(phone: Phone): Promise<void> {
  await openAccount(phone);
  await phone.tap(phone.t('ai.sent.title'));
}

const failures = (['quotaSpent', 'unreachable', 'refused', 'rejectedKey'] as const).map((ai) => ({
  name: `ask-failed-${ai}`,
  scenario: { ai },
  steps: ask,
}));

export const scenes: Scene[] = [
  { name: 'ask-list', steps: ({ openTab }) => openTab('Ask') },
  {
    name: 'ask-empty',
    scenario: { data: 'empty', ai: 'noKey' },
    steps: ({ openTab }) => openTab('Ask'),
  },
  { name: 'ask-new', steps: (phone) => write(phone, '') },
  { name: 'ask-chat', steps: getAnswer },
  {
    name: 'ask-context',
    async steps(phone) {
      await getAnswer(phone);
      await phone.tap(new RegExp(`${phone.t('reads.signals.sleepMin')}, `));
    },
  },
  {
    name: 'ask-emergency',
    scenario: { network: 'offline' },
    steps: (phone) => write(phone, 'I have chest pain and my arm is numb'),
  },
  {
    name: 'ask-queued',
    scenario: { network: 'offline' },
    async steps(phone) {
      await write(phone);
      await phone.tap(phone.t('redaction.sendWhenOnline'));
      await phone.see(phone.t('redaction.summaries'));
      await phone.tap(phone.t('redaction.sendWhenOnline'));
    },
  },
  {
    name: 'ask-rename',
    async steps({ openTab, tap, t }) {
      await openTab('Ask');
      await tap(t('ask.options'));
    },
  },
  {
    name: 'ask-explanation',
    async steps({ openTab, tap }) {
      await openTab('Ask');
      // Each row shows its time, and the last is the sample's explanation.
      await tap(/\d:\d\d/);
    },
  },
  ...failures,
  {
    name: 'ai-read',
    async steps(phone) {
      await phone.tap(phone.t('ai.read.button'));
      await confirm(phone);
      await phone.see(/ · \+\d/);
    },
  },
  { name: 'ai-account', steps: openAccount },
  {
    name: 'ai-models',
    async steps(phone) {
      await openAccount(phone);
      await phone.tap(phone.t('ai.settings.model'));
    },
  },
  {
    name: 'ai-connect',
    scenario: { ai: 'noKey' },
    async steps({ openTab, tap, type, t }) {
      await openTab('Ask');
      await tap(t('ai.connect.title'));
      await type(t('ai.connect.key'), 'sample-key');
      await tap(t('ai.connect.compatible'), 'radio');
    },
  },
  { name: 'ai-sent-log', steps: openSentLog },
  {
    name: 'ai-sent-request',
    async steps(phone) {
      await openSentLog(phone);
      await phone.tap(phone.t('ai.kinds.labs'));
    },
  },
];
