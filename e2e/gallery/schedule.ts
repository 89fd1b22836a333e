import type { GalleryEntry } from './entry';

type App = Parameters<GalleryEntry['open']>[0];

const BLANK = { dataset: 'blank' };

async function tapInCalendar(app: App, ...labels: string[]) {
  await app.openTab('Calendar');
  for (const label of labels) await app.tap(label);
}

/** Large text and narrow screens open on the agenda, so the button may not be there. */
async function showView(app: App, buttonKey: 'calendar.showGrid' | 'calendar.showAgenda') {
  await app.openTab('Calendar');
  if (await app.page.getByRole('button', { name: app.t(buttonKey) }).isVisible())
    await app.tap(app.t(buttonKey));
}

const openDaysOff = (app: App, ...labels: string[]) =>
  tapInCalendar(app, app.t('common.moreActions'), app.t('calendar.daysOff.title'), ...labels);
const openClasses = (app: App, ...labels: string[]) =>
  tapInCalendar(app, app.t('common.moreActions'), app.t('classes.title'), ...labels);

async function addClashingSession(app: App) {
  await tapInCalendar(app, app.t('calendar.addSession'), `${app.t('common.fields.class')}:`);
  await app.tap('Chemistry', 'radio');
}

export const scheduleEntries: GalleryEntry[] = [
  { name: 'calendar', route: 'Calendar', open: (app) => tapInCalendar(app) },
  {
    name: 'calendar-days-off',
    route: 'Calendar',
    parameters: { clock: '12', region: 'US' },
    open: (app) => tapInCalendar(app, app.t('calendar.nextWeek')),
  },
  { name: 'calendar-empty', route: 'Calendar', parameters: BLANK, open: (app) => tapInCalendar(app) },
  {
    name: 'calendar-agenda',
    route: 'Calendar',
    open: (app) => showView(app, 'calendar.showAgenda'),
  },
  {
    name: 'calendar-teacher-filter',
    route: 'Calendar',
    open: (app) => tapInCalendar(app, app.t('calendar.filterByTeacher')),
  },
  {
    name: 'session-editor',
    route: 'SessionEditor',
    open: (app) => tapInCalendar(app, app.t('calendar.addSession')),
  },
  {
    name: 'session-editor-clash',
    route: 'SessionEditor',
    open: addClashingSession,
  },
  {
    name: 'calendar-overlap',
    route: 'Calendar',
    async open(app) {
      await addClashingSession(app);
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'calendar-overlap-choice',
    route: 'Calendar',
    async open(app) {
      await addClashingSession(app);
      await app.tap(app.t('common.save'));
      await showView(app, 'calendar.showGrid');
      await app.tap(/Maths.*Chemistry|Chemistry.*Maths/);
    },
  },
  {
    name: 'session-editor-move',
    route: 'SessionEditor',
    open: (app) =>
      tapInCalendar(
        app,
        app.t('calendar.nextWeek'),
        'Physics',
        app.t('common.moreActions'),
        app.t('sessions.menu.edit'),
      ),
  },
  { name: 'days-off', route: 'DaysOff', open: (app) => openDaysOff(app) },
  { name: 'days-off-empty', route: 'DaysOff', parameters: BLANK, open: (app) => openDaysOff(app) },
  {
    name: 'days-off-sheet',
    route: 'DaysOff',
    open: (app) => openDaysOff(app, app.t('calendar.daysOff.add')),
  },
  { name: 'classes', route: 'Classes', open: (app) => openClasses(app) },
  { name: 'classes-empty', route: 'Classes', parameters: BLANK, open: (app) => openClasses(app) },
  { name: 'class-editor-new', route: 'ClassEditor', open: (app) => openClasses(app, app.t('classes.add')) },
  {
    name: 'class-editor',
    route: 'ClassEditor',
    open: (app) => openClasses(app, 'Maths', app.t('common.edit')),
  },
  { name: 'class-detail', route: 'ClassDetail', open: (app) => openClasses(app, 'Maths') },
  {
    name: 'class-join',
    route: 'ClassDetail',
    open: (app) => openClasses(app, 'Maths', app.t('classes.roster.add')),
  },
  {
    name: 'class-leave',
    route: 'ClassDetail',
    open: (app) => openClasses(app, 'Maths', 'Haruto Sato', app.t('classes.roster.leave')),
  },
  {
    name: 'class-rate',
    route: 'ClassDetail',
    open: (app) => openClasses(app, 'Piano', 'Pablo Ortega', app.t('classes.rate.change')),
  },
  {
    name: 'class-archive-instead',
    route: 'ClassDetail',
    open: (app) => openClasses(app, 'Maths', app.t('common.moreActions'), app.t('common.delete')),
  },
  {
    name: 'class-archived',
    route: 'ClassDetail',
    open: (app) =>
      openClasses(
        app,
        'Physics',
        app.t('common.moreActions'),
        app.t('common.archive'),
        app.t('common.archive'),
      ),
  },
];
