import type { GalleryEntry } from './entry';

type Driver = Parameters<GalleryEntry['open']>[0];

const openDashboard = (app: Driver) => app.openTab('Dashboard');
const openPlanner = (app: Driver) => app.openFromMore(app.t('planner.title'));

async function openNewPlan(app: Driver) {
  await app.tap(app.t('common.add'));
  await app.tap(app.t('planner.add'));
}

async function openExistingPlan(app: Driver) {
  await openPlanner(app);
  await app.tap('Mock exam on quadratics');
}

export const planningEntries: GalleryEntry[] = [
  { name: 'dashboard', route: 'Dashboard', open: openDashboard },
  { name: 'dashboard-empty', route: 'Dashboard', parameters: { dataset: 'blank' }, open: openDashboard },
  {
    name: 'dashboard-next-session',
    route: 'Dashboard',
    parameters: { now: '2027-01-11T16:40', clock: '12' },
    open: openDashboard,
  },
  {
    name: 'dashboard-all-present',
    route: 'Dashboard',
    open: (app) => app.tap(app.t('dashboard.hero.allPresent')),
  },
  { name: 'dashboard-add-menu', route: 'Dashboard', open: (app) => app.tap(app.t('common.add')) },
  {
    name: 'dashboard-plans',
    route: 'Dashboard',
    async open(app) {
      await openNewPlan(app);
      await app.fill(
        app.t('planner.editor.title'),
        'Photocopy the listening test and the answer sheets for next week',
      );
      await app.pickDateTime(app.t('common.fields.date'), '2027-01-11');
      await app.tap(app.t('common.save'));
      await app.getText(app.t('dashboard.plans.title')).evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'attention',
    route: 'Attention',
    open: (app) =>
      app.page
        .getByRole('button', {
          name: new RegExp(
            app.t('dashboard.attention.seeAll', { total: '#' }).replace(/[()]/g, '.').replace('#', '\\d+'),
          ),
        })
        .click(),
  },
  { name: 'planner', route: 'Planner', open: openPlanner },
  { name: 'planner-empty', route: 'Planner', parameters: { dataset: 'blank' }, open: openPlanner },
  {
    name: 'planner-done',
    route: 'Planner',
    async open(app) {
      await openPlanner(app);
      await app.tap(app.t('planner.filters.done'), 'tab');
    },
  },
  { name: 'plan-editor', route: 'PlanEditor', open: openExistingPlan },
  {
    name: 'plan-editor-invalid',
    route: 'PlanEditor',
    parameters: { deny: 'notifications' },
    async open(app) {
      await openNewPlan(app);
      await app.tap(app.t('planner.editor.reminder'), 'switch');
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'plan-delete',
    route: 'PlanEditor',
    async open(app) {
      await openExistingPlan(app);
      await app.tap(app.t('planner.editor.delete'));
    },
  },
  {
    name: 'reminder-lead',
    route: 'Settings',
    async open(app) {
      await app.openFromMore(app.t('settings.title'));
      await app.tap(app.t('reminders.leadTime'));
    },
  },
];
