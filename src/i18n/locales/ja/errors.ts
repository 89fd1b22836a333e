import type { Translation } from '../../translation';
import type * as en from '../en/errors';

export const errors: Translation<typeof en.errors> = {
  required: '入力してください。',
  invalidValue: '入力内容を確認してください。',
  nameTooLong: '120文字以内で入力してください。',
  textTooLong: '10,000文字以内で入力してください。',
  invalidPhone: '6〜15桁の電話番号を入力してください。',
  invalidEmail: 'name@example.comの形式で入力してください。',
  invalidAmount: '0〜9,999,999,999の金額を、通貨の小数桁数以内で入力してください。',
  amountIsZero: '0より大きい金額を入力してください。',
  invalidDuration: '15〜480分で入力してください。',
  invalidSessionCount: '1〜200回で入力してください。',
  invalidQuantity: '数量は1〜999で入力してください。',
  invalidValidity: '1〜3,650日で入力するか、空欄にしてください。',
  invalidDate: '2000年〜2100年の日付を選んでください。',
  endBeforeStart: '終了日は開始日以降にしてください。',
  dueBeforeIssue: 'お支払期限は発行日以降にしてください。',
  recordNotFound: 'このデータは削除されています。',
  storageFailed:
    'ストレージを利用できなかったため、何も変更されていません。空き容量を確認して再試行してください。',
  databaseTooNew: 'データが新しいバージョンのChalkbookで保存されています。アプリを更新してください。',
  linkFailed: '開けるアプリが見つかりません。',
  shareFailed: '共有できませんでした。何も送信されていません。',
  printFailed: '印刷できませんでした。',
  totalTooLarge: '請求書の金額は9,999,999,999までです。',
  invoiceEmpty: '先に明細を追加してください。',
  invoiceVoid: 'この請求書は無効です。',
  invoiceNotDraft: 'この請求書はもう下書きではありません。明細は「請求書を訂正」から変更してください。',
  invoiceNotIssued: '訂正できるのは発行済みの請求書だけです。',
  invoiceNumbered: '番号のある請求書は無効にできますが、削除はできません。',
  invoiceNotNumbered: 'この下書きにはまだ番号がないため、無効にはできません。代わりに削除してください。',
  refundExceedsCredit: '返金できるのは繰越金の{{amount}}までです。',
  refundsExceedPayments: '返金額が入金額を超えてしまいます。先に返金を修正してください。',
  sessionCancelled: 'このレッスンは休講です。出欠をとるには休講を取り消してください。',
  studentNotOnRoster: 'その生徒はこのレッスンに含まれていません。',
  makeupNotReinstatable: '「欠席と振替」で振替を設定し直してください。',
  makeupAlreadyMarked: '振替の出欠が記録済みです。先にその出欠を取り消してください。',
  makeupUnavailable: 'その振替は休講になっています。',
  studentAlreadyInMakeup: 'この生徒はすでにその振替に参加しています。',

  backupEmpty: 'ファイルが空です。バックアップを書き出し直して、新しいファイルを選んでください。',
  backupForeign:
    'Chalkbookのバックアップではありません。「バックアップして書き出す」で作ったファイルを選んでください。',
  backupTooNew:
    '新しいバージョンのChalkbookで作られたバックアップです。アプリを更新してから復元してください。',
  backupIncomplete:
    'バックアップの一部が欠けています。コピーやダウンロードが途中で終わった可能性があります。',
  backupCorrupt: 'バックアップが壊れていて読み取れません。別のものをお試しください。',
  backupDuplicateRecord: 'バックアップが壊れています。同じ記録が重複しています。別のものをお試しください。',
  backupMissingRecord:
    'バックアップが壊れています。必要な生徒などの記録がありません。別のものをお試しください。',
  backupInconsistent:
    'バックアップが壊れています。出欠・請求書・入金の内容が一致しません。別のものをお試しください。',
  backupInvalidImage:
    'バックアップが壊れています。正しくない画像が含まれています。別のものをお試しください。',
  backupTooLarge: '2 GBを超えるファイルはChalkbookのバックアップではありません。',
  backupSizeExceeded: 'バックアップが2 GBを超えます。古いレシートの写真を減らしてから再試行してください。',
  backupNotVerified:
    '新しいバックアップは検証に通らなかったため保存しませんでした。以前のものはそのままです。',
  backupInterrupted: 'バックアップ中にデータが変更されました。もう一度お試しください。',
  backupUnreadable: 'ファイルを開けませんでした。端末に保存してから選び直してください。',
  backupFileMissing: 'このバックアップのファイルは端末にありません。',

  sessionNeedsStudent: '生徒を1人以上選んでください。',
  markedSessionMoved: '出欠を記録したレッスンは別の日に移せません。先に出欠を取り消してください。',
  markedSessionRepriced: '出欠を記録したレッスンの料金は変更できません。先に出欠を取り消してください。',
  markedStudentRemoved: '{{name}}さんは出欠が記録済みです。先に取り消してください。',
  markedSessionDeleted: '出欠を記録したレッスンは削除できません。先に休講にしてください。',
  recurringSessionDeleted: '毎週のレッスンは休講にできますが、削除はできません。',

  classHasHistory: '出欠・月謝・回数券の記録があるため、このクラスは削除できません。',
  monthBilledPerSession:
    'すでに1回ごとに計上したレッスンがあります。月謝の開始を{{date}}以降にするか、先にその出欠を取り消してください。',
  monthBilledByFee: 'その月はすでに月謝の対象です。開始を{{date}}以降にしてください。',

  receiptNeedsPaidInvoice: 'この請求書はまだ全額入金されていません。領収書は入金ごとに発行できます。',
  reminderNeedsAmountDue: 'この請求書に未納額はありません。',
  brandingImageUnreadable:
    'ロゴまたはQR画像を読み込めませんでした。設定の「書類のデザイン」で選び直してください。',

  photoAccessDenied:
    '写真へのアクセスが許可されていません。画像を追加するには、端末の設定で許可してください。',
  imagePickFailed: '画像を追加できませんでした。別の画像を試すか、空き容量を確認してください。',

  siblingRequired: '別の生徒を選んでください。',

  expiryTooEarly: '購入日または最終使用日の{{date}}以降を選んでください。',

  planDateRequired: '時刻や通知には日付が必要です。',

  notificationsFailed: '通知の設定を開けませんでした。',

  invalidPaymentTerm: '0〜365日で入力してください。',
  invalidInvoiceNumber: '1〜99,999,999の数字だけで入力してください。',
  invoiceNumberTooLow: '番号は小さくできません。{{number}}以上を入力してください。',
  invalidIban: 'IBANが正しくありません。入力内容を確認してください。',
  ibanOutsideSepa: 'SEPA圏外のIBANです。自分のQR画像を使ってください。',
  invalidBic: '8文字または11文字のBICを入力するか、空欄にしてください。',
  invalidBankAccountNumber: '4〜19桁の英数字で口座番号を入力してください。',
  accountHolderTooLong: '70文字以内で入力してください。',

  csvFileTooLarge: 'ファイルが5 MBを超えています。名簿を分けて保存してください。',
  csvTooManyRows: 'ファイルが5,000行を超えています。名簿を分けて保存してください。',
  csvNotUtf8:
    'UTF-8のCSVファイルではありません。Excelの「名前を付けて保存」で「CSV UTF-8」形式にして、そのファイルを選んでください。',
  csvEmpty: 'このファイルには生徒が入っていません。',
  csvReadFailed: 'ファイルを開けませんでした。端末にコピーを保存して、もう一度お試しください。',

  studentHasDebt: '{{name}}さんには{{amount}}の未納があるため、削除できません。',
  studentHasCredit: '{{name}}さんには{{amount}}の繰越金があるため、返金するまで削除できません。',
  studentHasDraft: '{{name}}さんには請求書の下書きがあるため、精算するか下書きを削除するまで削除できません。',

  teacherHasTaught: '{{name}}さんには担当したレッスンがあるため、削除できません。アーカイブはできます。',
  teacherPayIsZero: 'この月に記録できる報酬はありません。',
};
