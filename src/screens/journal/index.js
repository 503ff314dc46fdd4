import { JournalScreen } from './JournalScreen';

const menu = { title: 'Journal', icon: 'book-open-outline' };

export const journal = {
  ...menu,
  screens: [{ name: 'journal', component: JournalScreen, permission: 'read:journal-entries', menu }],
};
