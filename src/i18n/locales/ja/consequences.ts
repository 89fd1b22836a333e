import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other: '{{count}}件の出欠と、それに伴う回数券の使用・請求・欠席が取り消されます。',
  chargesWaived_other: 'レッスン{{count}}回分（{{amount}}）は請求されません。',
  lessonsRebilled_other:
    'この回数券を使った{{count}}回分は、別の回数券から引かれるか、請求書の下書きに追加されます。',
  invoiceVoided: '{{number}}（{{amount}}）は無効になり、含まれる回数券も取り消されます。',
  paymentsReleased: '入金済みの{{amount}}はほかの請求書に充当されるか、繰越金になります。',
  draftDeleted: 'この下書き（{{amount}}）は削除され、含まれる回数券も取り消されます。',
  invoiceReplaced:
    '{{name}}さんにはこのレッスン（{{amount}}）を請求済みです。{{number}}を無効にし、このレッスンを除いた請求書を発行します。',
  makeupKept: '{{name}}さんの振替は出欠記録済みです。追加レッスンとして残ります。',

  movedSessionReinstated: 'このレッスンは休講になっています。{{date}}に移すと休講が取り消されます。',
  scheduledMakeupsCancelled_other: '振替レッスン{{count}}回が休講になり、日程の再調整が必要になります。',
  dayOffSessionsReinstated_other: '休講にした{{count}}回が予定表に戻ります。',
  dayOffRemoved: 'この期間の毎週のレッスンは、自動では休講にならなくなります。',

  classArchived: '記録は残り、いつでも元に戻せます。',
  classSessionsRemoved_other: '今後の{{count}}回が予定表から消えます。',
  classDeleted: '{{name}}と、そのすべてのレッスンとメモが削除されます。元に戻せません。',

  monthlyFeesWaived_other: '月謝{{count}}件（{{amount}}）は今後も請求されません。',

  invoiceNumberRaised: '次の請求書は{{number}}になります。小さい番号には戻せません。',

  studentLeavesClasses_other:
    '{{name}}さんは今日から{{count}}クラスの名簿から外れます。履歴と残高は残ります。',
  studentErased: '{{name}}さんの連絡先とメモは完全に消去されます。発行済みの請求書、入金、統計は残ります。',
  studentFeesDropped: '未請求の月謝{{amount}}は請求されなくなります。',
  studentSessionsForfeited_other: '支払い済みで未使用の{{count}}回分は失われます。',

  teacherDeleted: '{{name}}さんの連絡先とメモは消去されます。クラスとレッスンは講師なしで残ります。',
};
