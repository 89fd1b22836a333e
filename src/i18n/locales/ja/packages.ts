import type { Translation } from '../../translation';
import type * as en from '../en/packages';

export const packages: Translation<typeof en.packages> = {
  sell: '回数券を販売',
  openingName: '支払い済みの回数',
  noExpiry: '期限なし',
  validUntil: '{{date}}まで有効',
  expiredOn: '{{date}}に期限切れ',
  usedUp: '使用済み',
  expired: '期限切れ',
  allClasses: 'すべてのクラス',
  onlyClasses: '{{names}}のみ',
  noClasses: '削除済みのクラスのみ',
  dayCount_other: '{{count}}日間',
  usage: '{{total}}回中{{used}}回使用',
  fields: {
    template: '回数券',
    nameExample: '10回券',
    sessionCount: '回数',
    validityDays: '有効日数',
    classes: '対象クラス',
    expiryDate: '有効期限',
  },
  cover: {
    label: '未請求のレッスンに使う',
    hint: '下書きに計上したレッスンをこの回数から引きます。',
    saleHint_other: '{{count}}回分（{{amount}}）を回数券から引きます。',
  },
  templates: {
    title: '回数券の種類',
    add: '種類を追加',
    edit: '種類を編集',
    editHint: '販売済みの回数券は変わりません。',
    emptyTitle: '回数券の種類がありません',
    emptyHint: '一度登録すれば、すぐに販売できます。',
    deleteTitle: '{{name}}を削除しますか？',
    deleted: '種類を削除しました',
  },
  sale: {
    preview: '保存すると',
    sessionsLeft: '残り回数',
    draftTotal: '請求書の下書き',
    draftHint: 'このあと送信できます',
    saved: '回数券を販売しました。請求書を送れます。',
  },
  detail: {
    renew: '更新',
    changeExpiry: '期限を変更',
    extend: '期限を延長',
    purchase: '{{date}}に購入',
    lessons: '使用したレッスン',
    noLessons: 'まだ使用していません。',
  },
};

export const packagesErrors: Translation<typeof en.packagesErrors> = {
  expiryTooEarly: '購入日または最終使用日の{{date}}以降を選んでください。',
};

export const packagesConsequences: Translation<typeof en.packagesConsequences> = {};
