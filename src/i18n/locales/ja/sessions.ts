import type { Translation } from '../../translation';
import type * as en from '../en/sessions';

export const sessions: Translation<typeof en.sessions> = {
  attendance: '出欠',
  allPresent: '全員出席',
  lesson: 'レッスン',
  topic: 'テーマ',
  topicPlaceholder: '学習した内容',
  homework: '宿題',
  homeworkPlaceholder: '次回までの課題',
  note: 'コメント',
  notePlaceholder: 'レッスンの様子',
  previousLesson: '前回 · {{date}}',
  emptyRoster: 'この日に在籍している生徒はいません。',
  studentAction: '{{action}}：{{name}}',
  effects: {
    packageAvailable: '回数券：残り{{remaining}}回',
    priceApplies: '回数券なし：1回{{amount}}',
    deduction: '回数券：残り{{before}} → {{after}}回',
    charge: '回数券なし：次の請求書に{{amount}}',
    deducted: '回数券を使用済み：残り{{remaining}}回',
    charged: '次の請求書に{{amount}}を計上済み',
    invoiced: '{{number}}に{{amount}}を計上済み',
    deductionReversal: '回数券に1回分戻ります',
    chargeReversal: '請求書から{{amount}}を取り消します',
    monthlyFee: '月謝に含まれます',
    noCharge: '料金なし',
  },
  outcome: {
    deducted_other: '回数券を{{count}}回使用',
    returned_other: '回数券に{{count}}回戻しました',
    charged: '請求予定 {{amount}}',
    uncharged: '{{amount}}を取り消しました',
    openReplacement_other: '新しい請求書を開く',
  },
  excuse: {
    title: '連絡ありの欠席に変更しますか？',
    message:
      '無断欠席は料金がかかり、振替はありません。{{name}}さんを連絡ありの欠席にすると、このレッスンは計上されず、振替レッスンで計上されます。',
    confirm: '変更する',
  },
  menu: {
    edit: '編集・日時の変更',
    editDetail: '日付・時刻・時間・講師',
    openClass: 'クラスを開く',
    cancel: '休講にする',
    keep: 'そのままにする',
    reinstate: '休講を取り消す',
    delete: 'レッスンを削除',
  },
  cancelTitle: '休講にしますか？',
  cancelMakeupMessage: '対象の欠席は未定に戻り、別の振替を設定できます。',
  deleteTitle: 'このレッスンを削除しますか？',
  deleteMessage: 'テーマ・コメント・宿題と一緒にカレンダーから削除されます。',
  cancelled: '休講にしました',
  reinstated: '休講を取り消しました',
  deleted: 'レッスンを削除しました',
  cancelledMessage: 'このレッスンの出欠と料金は記録されません。',
  cancelledMakeupMessage: '別の日に振り替えるには、欠席から設定し直してください。',
  summary: {
    share: '報告を共有',
    title: '指導報告',
    recipient: '送る相手',
    wholeClass: 'クラス全体',
    studentHint: '1家庭向けです。ほかの生徒の名前は伏せられます。',
    wholeClassHint: '全家庭向けです。出欠は含まれません。',
    asText: 'テキストで共有',
    asPdf: 'PDFで共有',
    sessionsLeft: '残り回数',
    classmate: '［ほかの生徒］',
    line: '{{label}}：{{value}}',
  },
};

export const sessionsErrors: Translation<typeof en.sessionsErrors> = {};

export const sessionsConsequences: Translation<typeof en.sessionsConsequences> = {};
