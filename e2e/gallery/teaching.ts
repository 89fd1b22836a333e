import type { GalleryEntry } from './entry';

type Driver = Parameters<GalleryEntry['open']>[0];

function openMaths(app: Driver): Promise<void> {
  return app.tap(app.t('common.open'));
}

function chooseMark(app: Driver, name: string, mark: string): Promise<void> {
  return app.tap(app.t('sessions.studentAction', { action: app.t(`common.marks.${mark}`), name }), 'radio');
}

async function markMaths(app: Driver): Promise<void> {
  await openMaths(app);
  await app.tap(app.t('sessions.allPresent'));
  await chooseMark(app, 'Nguyễn Minh', 'late');
  await chooseMark(app, 'Haruto Sato', 'absent_excused');
  await app.fill(app.t('sessions.topic'), 'Quadratic equations');
  await app.fill(app.t('sessions.homework'), 'Page 84, exercises 1–6');
}

function openAbsences(app: Driver): Promise<void> {
  return app.openFromMore(app.t('more.Absences.title'));
}

function openTeachers(app: Driver): Promise<void> {
  return app.openFromMore(app.t('more.Teachers.title'));
}

async function openTeacher(app: Driver): Promise<void> {
  await openTeachers(app);
  await app.tap('Daniel Reyes');
}

export const teachingEntries: GalleryEntry[] = [
  { name: 'session-unmarked', route: 'SessionDetail', open: openMaths },
  {
    name: 'session-marked',
    route: 'SessionDetail',
    async open(app) {
      await markMaths(app);
      await app.getText(app.t('sessions.attendance')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'session-lesson',
    route: 'SessionDetail',
    async open(app) {
      await markMaths(app);
      await app.page.getByText('Page 84, exercises 1–6').last().scrollIntoViewIfNeeded();
    },
  },
  { name: 'session-saved', route: 'SessionDetail', open: (app) => app.tap('English B2') },
  {
    name: 'session-menu',
    route: 'SessionDetail',
    async open(app) {
      await openMaths(app);
      await app.tap(app.t('common.moreActions'));
    },
  },
  {
    name: 'session-cancelled',
    route: 'SessionDetail',
    async open(app) {
      await openMaths(app);
      await app.tap(app.t('common.moreActions'));
      await app.tap(app.t('sessions.menu.cancel'));
    },
  },
  {
    name: 'session-excuse',
    route: 'SessionDetail',
    async open(app) {
      await openMaths(app);
      await chooseMark(app, 'Haruto Sato', 'absent_unexcused');
      await app.tap(app.t('absences.schedule'));
    },
  },
  {
    name: 'session-summary',
    route: 'SessionDetail',
    async open(app) {
      await markMaths(app);
      await app.tap(app.t('sessions.summary.share'));
      await app.tap('Lucía Ortega', 'radio');
    },
  },
  { name: 'absences-open', route: 'Absences', open: openAbsences },
  {
    name: 'absences-menu',
    route: 'Absences',
    async open(app) {
      await openAbsences(app);
      await app.tap(app.t('absences.filters.scheduled'), 'tab');
      await app.tap('Pablo Ortega');
    },
  },
  {
    name: 'absences-history',
    route: 'Absences',
    async open(app) {
      await openAbsences(app);
      await app.tap('Haruto Sato');
      await app.tap(app.t('absences.waive'));
      await app.tap(app.t('absences.filters.history'), 'tab');
    },
  },
  { name: 'absences-empty', route: 'Absences', parameters: { dataset: 'blank' }, open: openAbsences },
  {
    name: 'makeup-editor',
    route: 'MakeupEditor',
    async open(app) {
      await openAbsences(app);
      await app.tap('Haruto Sato');
    },
  },
  {
    name: 'makeup-join',
    route: 'MakeupEditor',
    async open(app) {
      await openAbsences(app);
      await app.tap('Haruto Sato');
      await app.tap('Piano');
    },
  },
  { name: 'teachers', route: 'Teachers', open: openTeachers },
  { name: 'teachers-empty', route: 'Teachers', parameters: { dataset: 'blank' }, open: openTeachers },
  { name: 'teacher-detail', route: 'TeacherDetail', open: openTeacher },
  {
    name: 'teacher-pay',
    route: 'TeacherDetail',
    async open(app) {
      await openTeacher(app);
      await app.tap(app.t('teachers.pay.record'));
    },
  },
  {
    name: 'teacher-new',
    route: 'TeacherDetail',
    async open(app) {
      await openTeachers(app);
      await app.tap(app.t('teachers.add'));
      await app.fill(app.t('common.fields.name'), 'María de los Ángeles Fernández-Villaverde');
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'teacher-editor',
    route: 'TeacherEditor',
    async open(app) {
      await openTeacher(app);
      await app.tap(app.t('common.edit'));
    },
  },
];
