import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const calendar: Translation<typeof en.calendar> = {
  hours: '{{hours}}時間',
  previousWeek: '前の週',
  nextWeek: '次の週',
  goToDate: '日付を指定',
  showAgenda: 'リストで表示',
  showGrid: '週間表で表示',
  filterByTeacher: '講師で絞り込む',
  allTeachers: 'すべての講師',
  addSession: '単発レッスンを追加',
  empty: {
    title: 'この週のレッスンはありません',
    gridHint: '時間帯を長押ししてレッスンを追加するか、毎週のクラスを作成しましょう。',
    agendaHint: '毎週のクラスを作成するか、単発レッスンを追加しましょう。',
  },
  clash: {
    title: 'この時間には予定があります',
    people: '{{names}}：{{session}}',
    more_other: 'ほか{{count}}回。',
    hint: 'このまま保存することもできます。',
  },
  session: {
    createTitle: '単発レッスン',
    editTitle: 'レッスンを変更',
    noClass: 'クラスなし',
    classHint: 'クラスを選ぶと、その生徒全員が対象になります。',
    title: 'タイトル',
    titlePlaceholder: '体験レッスン',
    price: '1人あたりの料金',
    whenSection: '日時',
    singleChange: '変更されるのはこのレッスンだけです。ほかの回はそのままです。',
    marked: '出欠が記録済みのため、日付と料金は変更できません。',
    added: '{{date}}にレッスンを追加しました',
  },
  daysOff: {
    title: 'お休み',
    defaultName: 'お休み',
    add: 'お休みを追加',
    emptyTitle: 'お休みはまだありません',
    emptyHint: '休暇中のレッスンをまとめて休講にできます。',
    upcoming: 'これから',
    past: '過去',
    name: '理由（任意）',
    namePlaceholder: '祝日',
    startDate: '開始日',
    endDate: '終了日',
    allClasses: 'すべてのクラス',
    noSessions: '休講になるレッスンはまだありません',
    preview_other: '{{count}}回が休講になります',
    keptSessions: '出欠を記録済み：',
    moreKeptSessions: 'ほか{{number}}回',
    previewHint: '出欠を記録済みの回はそのままです。あとからこの期間に入る毎週のレッスンも休講になります。',
    cancelled_other: '{{count}}回休講',
    remove: '{{name}}を削除',
    removeTitle: 'このお休みを削除しますか？',
    removed: 'お休みを削除しました',
  },
};

export const calendarErrors: Translation<typeof en.calendarErrors> = {
  sessionNeedsStudent: '生徒を1人以上選んでください。',
  markedSessionMoved: '出欠を記録したレッスンは別の日に移せません。先に出欠を取り消してください。',
  markedSessionRepriced: '出欠を記録したレッスンの料金は変更できません。先に出欠を取り消してください。',
  markedStudentRemoved: '{{name}}さんは出欠が記録済みです。先に取り消してください。',
  markedSessionDeleted: '出欠を記録したレッスンは削除できません。先に休講にしてください。',
  recurringSessionDeleted: '毎週のレッスンは休講にできますが、削除はできません。',
};

export const calendarConsequences: Translation<typeof en.calendarConsequences> = {
  movedSessionReinstated: 'このレッスンは休講中です。{{date}}に移すと休講が取り消されます。',
  scheduledMakeupsCancelled_other: '振替レッスン{{count}}回が休講になり、日程の再調整が必要になります。',
  dayOffSessionsReinstated_other: '休講にした{{count}}回が予定に戻ります。',
  dayOffRemoved: 'このお休みによる休講はなくなります。',
};
