import { importPermission } from '../../../../domain/imports/kinds';

/** The `listActions` of a list whose records can be imported. */
export const importAction = (kind) => (navigation, can) => [
  can(importPermission(kind)) && {
    icon: 'file-import-outline',
    label: `Import ${kind.title.toLowerCase()}`,
    onPress: () => navigation.push('import', { kind: kind.name }),
  },
];
