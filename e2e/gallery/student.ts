import type { GalleryEntry } from './entry';

export const studentEntries: GalleryEntry[] = [
  { name: 'students', route: 'Students', open: (app) => app.openTab('Students') },
  {
    name: 'student-editor',
    route: 'StudentEditor',
    async open(app) {
      await app.openTab('Students');
      await app.tap(app.t('students.list.add'));
      await app.tap(app.t('common.save'));
    },
  },
];
