// Turns an entity's description into its screens. docs/extending.md lists what a description may hold.
import { ENTITIES } from '../../../domain/references';
import { capitalized, statusLabel } from '../../../domain/words';
import { shownStatus } from '../../components/document/DocumentBody';
import { DocumentForm } from './DocumentForm';
import { DocumentScreen } from './DocumentScreen';
import { MasterForm } from './MasterForm';
import { RecordFormScreen } from './RecordFormScreen';
import { RecordListScreen } from './RecordListScreen';

function screensOf(description, Layout, View) {
  const { entity, title, icon, List = RecordListScreen } = description;
  const shared = { permission: `read:${entity}`, props: { description, Layout } };
  return [
    { ...shared, name: entity, component: List, menu: { title, icon } },
    { ...shared, name: `${entity}/form`, component: RecordFormScreen, permission: `write:${entity}` },
    { ...shared, name: `${entity}/view`, component: description.View ?? View },
  ];
}

export const masterScreens = (description) =>
  screensOf(description, description.Form ?? MasterForm, RecordFormScreen);

export const statusChips = (statuses, more = []) => ({
  param: 'status',
  options: [{ label: 'All' }, ...more, ...statuses.map((value) => ({ value, label: statusLabel(value) }))],
});

const NO_LINKS = () => undefined;
const FACTS_ON_A_CARD = 3;

export function documentScreens(type) {
  const cardOf = (document, format) => ({
    title: document.number ?? capitalized(ENTITIES[type.entity].noun),
    subtitle: type.subjectOf(document),
    status: shownStatus(document),
    facts: [['Date', format.date(document.date)], ...type.factsOf(document, format, NO_LINKS)]
      .filter((fact) => fact?.[1])
      .slice(0, FACTS_ON_A_CARD),
  });
  const usual = {
    cardOf,
    chips: statusChips(type.statuses),
    listParams: { lines: false },
    blank: (today) => ({ date: today, lines: [] }),
  };
  return screensOf({ ...usual, ...type }, DocumentForm, DocumentScreen);
}
