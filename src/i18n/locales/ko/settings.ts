import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  title: '설정',
  notSet: '설정 안 됨',
  sections: {
    business: '내 정보',
    invoices: '청구서',
    app: '이 휴대폰',
    data: '개인정보와 데이터',
  },
  privacyNote: '모든 데이터는 이 휴대폰에만 있어요. 계정이 없고, 공유하지 않으면 아무것도 전송되지 않아요.',
  text: {
    businessName: {
      title: '상호',
      label: '이름',
      hint: '공유하는 문서에 표시돼요.',
    },
    displayName: {
      title: '표시 이름',
      label: '학부모에게 보이는 이름',
      hint: '문서 머리글과 메시지 서명에 쓰여요. 비워 두면 상호를 써요.',
    },
    contactDetails: {
      title: '연락처',
      label: '전화, 이메일, 주소',
      hint: '이름 아래에 인쇄돼요.',
    },
    paymentDetails: {
      title: '납부 방법',
      label: '입금 계좌 등',
      hint: 'QR 코드 옆에 인쇄되고, 텍스트로 보내는 청구서와 납부 안내에도 들어가요.',
    },
    billingPolicy: {
      title: '수업료 규정',
      label: '납부 시기와 방법',
      hint: '모든 문서 하단, 결석·보강 규정 위에 인쇄돼요.',
    },
    diaryPolicy: {
      title: '결석·보강 규정',
      label: '휴강, 결석, 보강 규칙',
      hint: '모든 문서 하단, 수업료 규정 아래에 인쇄돼요.',
    },
  },
  paymentTerm: {
    title: '납부 기한',
    label: '발행일부터 기한까지의 일수',
    hint: '이미 발행된 청구서의 기한은 바뀌지 않아요.',
    sameDay: '발행 당일',
    dayCount_other: '{{count}}일 후',
  },
  invoiceNumber: {
    title: '다음 청구서 번호',
    label: '번호',
    hint: '번호가 겹치지 않도록 올릴 수만 있어요.',
  },
  currency: {
    title: '통화',
    confirmTitle: '{{currency}} 통화로 변경할까요?',
    confirmMessage: '금액은 환산되지 않아요. 지난 청구서를 포함해 기호만 바뀌어요: {{before}} → {{after}}',
    confirm: '통화 변경',
  },
  language: '언어',
  theme: {
    title: '테마',
    system: '휴대폰 설정에 맞춤',
    light: '라이트',
    dark: '다크',
  },
  lock: {
    hint: '비밀번호와 생체 인증',
  },
  backups: {
    title: '백업',
    hint: '백업, 복원, 새 휴대폰으로 이동',
  },
  branding: {
    title: '문서 디자인',
    hint: '표시 이름, 로고, 결제 QR 코드',
    letterhead: '문서 상단',
    payment: '수업료 받기',
    preview: '샘플 청구서 보기',
  },
  logo: {
    add: '로고 추가',
    addHint: '사진에서 선택해요',
    changeHint: '변경 또는 삭제',
    change: '로고 변경',
    remove: '로고 삭제',
  },
  account: {
    removeTitle: '은행 계좌를 삭제할까요?',
    removeMessage: '문서에 이 계좌와 QR 코드가 더 이상 표시되지 않아요.',
    title: '은행 계좌',
    edit: '계좌 수정',
    remove: '계좌 삭제',
    holderName: '예금주',
    holderHint: '은행에 등록된 이름 그대로 입력해 주세요.',
    iban: 'IBAN',
    bic: 'BIC(선택)',
    bank: '은행',
    number: '계좌번호',
  },
  qr: {
    sources: {
      image: '내 이미지',
      generated: '계좌로 만들기',
    },
    imageHint: '은행이나 결제 앱의 QR 이미지를 써요.',
    addImage: 'QR 이미지 추가',
    changeImage: 'QR 이미지 변경',
    removeImage: 'QR 이미지 삭제',
    schemeHints: {
      sepa: '청구서마다 납부할 금액과 번호가 담긴 SEPA 코드가 만들어져요. IBAN도 함께 인쇄돼요.',
      vietQr: '청구서마다 납부할 금액과 번호가 담긴 VietQR 코드가 만들어져요. 계좌도 함께 인쇄돼요.',
    },
  },
};
