import type { Translation } from '../../translation';
import type * as en from '../en/studentImport';

export const studentImport: Translation<typeof en.studentImport> = {
  title: '生徒を取り込む',
  intro: {
    title: '生徒の名簿を取り込みましょう',
    hint: 'Excel、Google スプレッドシート、Google 連絡先、TutorBird、My Music Staff の CSV ファイルを選んでください。追加する前に内容を確認できます。',
    limits: '「CSV UTF-8」形式、5 MB・5,000行まで。',
  },
  chooseFile: 'ファイルを選択',
  chooseOtherFile: '別のファイルを選択',
  columns: {
    title: '列の割り当て',
    change: '列の割り当てを変更',
    summary: '{{total}}列中{{used}}列を使用',
    unnamed: '{{number}}列目',
    hasHeader: '見出しの行がある',
    skipped: '取り込まない',
    nameMissing: '生徒の氏名が入っている列を選んでください。',
  },
  roles: {
    name: '氏名',
    firstName: '名',
    middleName: 'ミドルネーム',
    lastName: '姓',
    leadingLastName: '姓（先に書く）',
    guardianName: '保護者名',
    guardianLastName: '保護者の姓',
    phone: '電話番号',
    guardianPhone: '保護者の電話番号',
    email: 'メール',
    guardianEmail: '保護者のメール',
    notes: 'メモ',
    status: '状態',
    familyId: '家族番号',
    familyName: '家族',
  },
  tabs: {
    new: '新規（{{number}}）',
    duplicates: '重複（{{number}}）',
    unreadable: 'エラー（{{number}}）',
  },
  empty: {
    new: 'このファイルに新しい生徒はいません。',
    duplicates: '重複はありません。',
    unreadable: 'すべての行を読み取れました。',
  },
  sibling: 'きょうだい',
  duplicateReasons: {
    stored: 'すでに登録されています',
    repeated: 'ファイル内で重複しています',
  },
  rowNumber: '{{number}}行目',
  reasons: {
    missingName: '氏名がありません。',
    invalidPhone: '「{{value}}」は電話番号ではありません。',
    invalidEmail: '「{{value}}」はメールアドレスではありません。',
    nameTooLong: '120文字を超える名前があります。',
    textTooLong: 'メモが10,000文字を超えています。',
    extraCells: '見出しよりセルの数が多くなっています。',
    brokenQuotes: '引用符が閉じられていないため、続く行も読めていない可能性があります。',
  },
  unreadableWarning_other: '読み取れない{{count}}行は取り込まれません。',
  submit_other: '{{count}}人を取り込む',
  imported_other: '{{count}}人を取り込みました',
};

export const studentImportErrors: Translation<typeof en.studentImportErrors> = {
  csvFileTooLarge: 'ファイルが5 MBを超えています。名簿を分けて保存してください。',
  csvTooManyRows: 'ファイルが5,000行を超えています。名簿を分けて保存してください。',
  csvNotUtf8:
    'UTF-8 の CSV ファイルではありません。Excel の「名前を付けて保存」で「CSV UTF-8」を選び、そのファイルを選択してください。',
  csvEmpty: 'このファイルには生徒が入っていません。',
  csvReadFailed: 'ファイルを開けませんでした。端末にコピーを保存して、もう一度お試しください。',
};

export const studentImportConsequences: Translation<typeof en.studentImportConsequences> = {};
