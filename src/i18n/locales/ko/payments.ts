import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {
  kinds: {
    payment: '납부',
    refund: '환불',
  },
  method: '납부 방법',
  invoice: '대상 청구서',
  noInvoice: '오래된 미납액부터',
  note: '메모',
  receipt: '영수증',
  payment: {
    createTitle: '납부 등록',
    saved: '{{amount}} 납부를 등록했어요',
    deleteTitle: '이 납부 기록을 삭제할까요?',
    deleteMessage: '수입에서 빠지고, 이 금액으로 낸 부분은 다시 미납이 돼요.',
    deleted: '납부 기록을 삭제했어요',
  },
  refund: {
    createTitle: '환불 등록',
    saved: '{{amount}} 환불을 등록했어요',
    deleteTitle: '이 환불 기록을 삭제할까요?',
    deleteMessage: '이 금액은 학생의 잔액과 수입으로 돌아가요.',
    deleted: '환불 기록을 삭제했어요',
  },
  effect: {
    issuesDraft: '저장하면 이 초안이 ‘보냄’으로 표시돼요.',
    invoicePaid: '청구서가 완납돼요.',
    invoiceOutstanding: '청구서의 남은 금액: {{amount}}',
    debt: '{{name}} 학생의 남은 미납액: {{amount}}',
    settled: '{{name}} 학생의 잔액이 0이 돼요.',
    credit: '{{name}} 학생의 이월 금액: {{amount}}',
  },
};
