export const settings = {
  title: 'Settings',
  language: 'Language',
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    accent: 'Accent colour',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    teal: 'Teal',
    blue: 'Blue',
    green: 'Green',
    violet: 'Violet',
    rose: 'Rose',
  },
  glucose: {
    title: 'Glucose unit',
    label: 'Show daily glucose in',
    hint: 'Lab results keep the unit that the laboratory printed.',
  },
  readTimes: {
    title: 'Read times',
    morning: 'Morning read starts',
    midday: 'Midday check starts',
    evening: 'Evening recap starts',
    outOfOrder: 'Morning must come before midday, and midday before evening.',
    save: 'Save times',
  },
  about: 'About',
  version: 'Nadilo {{version}}',
  disclaimer: {
    title: 'Disclaimer',
    information: {
      title: 'General information only',
      text: 'Nadilo is not a medical device. It does not diagnose, treat or prescribe.',
    },
    mistakes: {
      title: 'It can be wrong',
      text: 'Sensors, imported values and AI text can all hold mistakes. Talk to a clinician before you change a treatment.',
    },
    emergencies: {
      title: 'Not for emergencies',
      text: 'If you think you need urgent help, call your local emergency number now.',
    },
  },
  privacy: {
    title: 'Privacy',
    phone: {
      title: 'On this phone',
      text: 'Your readings, labs, notes and conversations are kept in an encrypted database on this phone. Documents are kept in the app’s private folder. Neither goes into the phone’s cloud backup. There is no account, no advertising and no analytics.',
    },
    health: {
      title: 'Your health store',
      text: 'With your permission, Nadilo reads steps, sleep, resting heart rate, HRV, glucose and cycle data to write your daily reads. It never writes to the health store, and never sells what it reads. You can withdraw access in the phone’s settings.',
    },
    ai: {
      title: 'When you use AI',
      text: 'A request goes straight from this phone to the provider you chose, under that provider’s terms. It holds summaries such as “sleep is below its usual range”, and text that you have checked. Stored values, files, the words of your notes and your cycle are never sent. Settings lists every request.',
    },
    links: {
      title: 'When you share a link',
      text: 'The handout is encrypted on this phone before it is uploaded. Its key is only in the link, so our server can’t read it, though it sees your IP address. Anyone with the link can read it for 7 days, or until you revoke it.',
    },
    deleting: {
      title: 'When you delete',
      text: 'Deleting a record also deletes what was made from it, and revokes its links. “Delete all data” in Settings removes everything. Neither can recall a copy that you, or someone you shared with, saved elsewhere.',
    },
  },
  licences: {
    title: 'Licences',
    subtitle: 'The open work that Nadilo is built on',
  },
};
