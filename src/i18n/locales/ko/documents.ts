import type { Translation } from '../../translation';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  addressee: '{{name}} 님',
  forStudent: '학생: {{name}}',
  logo: '로고',
  billingPolicy: '수업료 규정',
  diaryPolicy: '결석·보강 규정',
  columns: {
    description: '내용',
    quantity: '수량',
    unitPrice: '단가',
    amount: '금액',
    balance: '잔액',
  },
  line: {
    monthlyFee: '월 수강료',
    package_other: '{{count}}회 수강권',
    prepaidSession: '1회 수업(선납)',
  },
  totals: {
    subtotal: '소계',
    discount: '할인',
    total: '합계',
    paid: '납부액',
    due: '납부하실 금액',
    credit: '이월 금액 차감',
    combinedDue: '청구서 {{total}}건의 납부하실 금액',
    earlierUnpaid: '이전 미납액(별도)',
  },
  payment: {
    scan: '스캔하여 납부',
    title: '납부 방법',
    qrCode: '결제 QR 코드',
    reference: '청구서 번호 {{number}}',
    iban: 'IBAN {{iban}}',
    bic: 'BIC {{bic}}',
    accountNumber: '계좌번호 {{number}}',
    missingQr: '설정의 ‘문서 디자인’에서 결제 QR 코드를 추가해 주세요.',
  },
  invoice: {
    title: '청구서',
    billedTo: '받는 분',
    issueDate: '발행일',
    dueDate: '납부 기한',
    voidNotice: '취소된 청구서입니다. 납부하지 마시기 바랍니다.',
    replaces: '{{number}} 청구서의 정정본입니다.',
  },
  receipt: {
    payment: {
      title: '영수증',
      party: '납부하신 분',
      date: '납부일',
      purpose: '수업료',
      total: '받은 금액',
    },
    refund: {
      title: '환불 확인서',
      party: '받는 분',
      date: '환불일',
      purpose: '이월 금액 환불',
      total: '환불 금액',
    },
    method: '납부 방법',
    purposeColumn: '내용',
    paidInFull: '아래 금액을 정히 영수합니다. 감사합니다.',
  },
  statement: {
    title: '납부 내역서',
    preparedFor: '받는 분',
    startDate: '시작일',
    endDate: '종료일',
    openingBalance: '이전 잔액',
    closingBalance: '최종 잔액',
    entries: {
      payment: '납부',
      refund: '환불',
    },
    totals: {
      invoice: '청구',
      payment: '납부',
      refund: '환불',
    },
    signNote: '잔액이 마이너스면 미납액, 플러스면 이월 금액입니다.',
  },
  text: {
    greeting: '{{name}}, 안녕하세요.',
    field: '{{label}}: {{value}}',
    closing: '감사합니다.',
  },
  reminder: {
    overdue:
      '{{name}} 학생의 수업료 {{amount}} 납부가 아직 확인되지 않아 안내드립니다. 청구서 {{number}}의 납부 기한은 {{date}}까지였습니다.',
    upcoming:
      '{{name}} 학생의 수업료 안내드립니다. 청구서 {{number}}의 납부하실 금액은 {{amount}}이며, 기한은 {{date}}까지입니다.',
    alreadyPaid: '이미 납부하셨다면 이 안내는 무시하셔도 됩니다.',
  },
  sample: {
    title: '샘플',
    guardianName: '김지영',
    studentName: '박서준',
    className: '수학',
    itemName: '교재',
  },
};
