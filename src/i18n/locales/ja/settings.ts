import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  title: '設定',
  notSet: '未設定',
  sections: {
    business: '教室',
    invoices: '請求書',
    app: 'この端末',
    data: 'プライバシーとデータ',
  },
  privacyNote: 'データはすべてこの端末に保存されます。アカウントはなく、共有しない限り外部には送られません。',
  text: {
    businessName: {
      title: '教室名',
      label: '名前',
      hint: '共有する書類に表示されます。',
    },
    displayName: {
      title: '表示名',
      label: 'ご家庭向けの名前',
      hint: '書類の見出しとメッセージの署名に使います。空欄なら教室名を使います。',
    },
    contactDetails: {
      title: '連絡先',
      label: '電話・メール・住所',
      hint: '名前の下に印刷されます。',
    },
    paymentDetails: {
      title: 'お支払い方法',
      label: '振込先など',
      hint: 'QRコードの横に印刷され、テキストの請求書やお支払いのご案内にも入ります。',
    },
    billingPolicy: {
      title: 'お支払いについて',
      label: 'お支払いの時期と方法',
      hint: '各書類の「欠席・振替について」の上に印刷します。',
    },
    diaryPolicy: {
      title: '欠席・振替について',
      label: '休講・欠席・振替のルール',
      hint: '各書類の「お支払いについて」の下に印刷します。',
    },
  },
  paymentTerm: {
    title: 'お支払期限',
    label: '発行日から期限までの日数',
    hint: '発行済みの請求書の期限は変わりません。',
    sameDay: '発行日当日',
    dayCount_other: '{{count}}日後',
  },
  invoiceNumber: {
    title: '次の請求書番号',
    label: '番号',
    hint: '番号の重複を防ぐため、今より小さい番号にはできません。',
  },
  currency: {
    title: '通貨',
    confirmTitle: '通貨を{{currency}}に変更しますか？',
    confirmMessage:
      '金額は換算されません。過去の請求書も含めて記号だけが変わり、{{before}}は{{after}}になります。',
    confirm: '通貨を変更',
  },
  language: '言語',
  theme: {
    title: 'テーマ',
    system: '端末に合わせる',
    light: 'ライト',
    dark: 'ダーク',
  },
  lock: {
    hint: 'パスコードと生体認証',
  },
  backups: {
    title: 'バックアップ',
    hint: '作成・復元・機種変更',
  },
  branding: {
    title: '書類のデザイン',
    hint: '表示名・ロゴ・支払い用QRコード',
    letterhead: '書類の上部',
    payment: 'お支払い',
    preview: '請求書の見本を見る',
  },
  logo: {
    add: 'ロゴを追加',
    addHint: '写真から選びます',
    changeHint: '変更または削除',
    change: 'ロゴを変更',
    remove: 'ロゴを削除',
  },
  account: {
    removeTitle: '銀行口座を削除しますか？',
    removeMessage: 'この口座とQRコードは書類に表示されなくなります。',
    title: '銀行口座',
    edit: '口座を編集',
    remove: '口座を削除',
    holderName: '口座名義',
    holderHint: '銀行に登録されているとおりに入力してください。',
    iban: 'IBAN',
    bic: 'BIC（任意）',
    bank: '銀行',
    number: '口座番号',
  },
  qr: {
    sources: {
      image: '自分の画像',
      generated: '口座から作成',
    },
    imageHint: '銀行や決済アプリのQR画像を使えます。',
    addImage: 'QR画像を追加',
    changeImage: 'QR画像を変更',
    removeImage: 'QR画像を削除',
    schemeHints: {
      sepa: '請求額と番号が入ったSEPAコードを請求書ごとに作成します。IBANも印刷されます。',
      vietQr: '請求額と番号が入ったVietQRコードを請求書ごとに作成します。口座も印刷されます。',
    },
  },
};
