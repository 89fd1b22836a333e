import type { Translation } from '../../translation';
import type * as en from '../en/backups';

export const backups: Translation<typeof en.backups> = {
  title: 'バックアップ',
  restoreBackup: 'バックアップから復元',
  backUpAndExport: 'バックアップして書き出す',
  backUpOnly: 'この端末にだけバックアップ',
  created: 'バックアップしました',
  dateTime: '{{date}} {{time}}',
  invoiceCount_other: '請求書{{count}}件',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  status: {
    exported: 'すべて書き出し済みです',
    exportedHint: '前回の書き出しから変更はありません。',
    unexported: '書き出していない変更があります',
    due: 'バックアップを書き出しましょう',
    unexportedHint: '{{date}}以降の変更はこの端末にしかありません。',
    advice:
      '端末をなくすとバックアップも失われます。中身は誰でも読めるため、自分のパソコンや非公開のドライブに書き出してください。',
  },
  list: {
    title: 'この端末のバックアップ',
    empty: '最新の5件がここに保存されます。',
    rotation: '最新の5件を残し、古いものから順に削除します。',
    exported: '書出済み',
  },
  export: {
    action: '書き出す',
    title: 'ファイルを保存しましたか？',
    message: 'この端末以外の場所に保存すると、書き出し済みになります。',
    confirm: '保存しました',
    cancel: 'まだです',
    done: 'バックアップを書き出しました',
  },
  delete: {
    title: 'バックアップを削除しますか？',
    message: 'この端末から削除されます。現在のデータと書き出したファイルは残ります。',
    done: 'バックアップを削除しました',
  },
  restore: {
    action: '復元',
    fromFile: 'ファイルから復元',
    fromFileHint: 'この端末や別の端末から書き出したもの',
    title: 'この内容で復元しますか？',
    warning: '現在のデータはすべて置き換わります。あとで「バックアップ」から戻せます。',
    recoveryNote: '開けなかったデータは、そのままこの端末に残ります。',
    done: '復元しました',
  },
  counts: {
    studentCount: '生徒',
    classCount: 'クラス',
    sessionCount: 'レッスン',
    invoiceCount: '請求書',
    paymentCount: '入金',
    imageCount: '画像',
  },
  safetyCopy: {
    undo: '復元を取り消す',
    redo: '復元後の状態に戻す',
    hint: '{{dateTime}}時点のデータに戻します',
    message: '{{dateTime}}時点のデータに戻ります。現在のデータは控えとして残ります。',
    done: 'データを戻しました',
    delete: '控えを削除',
    deleteMessage: '{{dateTime}}時点のデータには戻せなくなります。',
    deleted: '控えを削除しました',
  },
  progress: {
    backingUp: 'バックアップ中…',
    checking: 'バックアップを確認中…',
    hint: 'アプリを閉じないでください。',
    percent: '{{percent}}%',
  },
  failure: {
    backup: 'バックアップできませんでした',
    restore: '復元できませんでした',
    other: '完了できませんでした',
  },
  recovery: {
    title: 'データを開けませんでした',
    hint: 'データには手を加えていません。空き容量を確認して再試行するか、バックアップから復元してください。',
    tooNewTitle: 'Chalkbookを更新してください',
    tooNewHint:
      'データは新しいバージョンで保存されたもので、そのまま残っています。アプリを更新するか、バックアップから復元してください。',
    retryFailed: 'まだ開けません。',
  },
};
