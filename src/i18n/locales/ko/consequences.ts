import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other: '출석 기록 {{count}}건과 관련 차감, 청구, 결석이 취소돼요.',
  chargesWaived_other: '수업 {{count}}회({{amount}})는 청구되지 않아요.',
  lessonsRebilled_other: '수강권에서 차감된 {{count}}회는 다른 수강권으로 옮겨지거나 임시 청구서에 청구돼요.',
  invoiceVoided: '{{number}}({{amount}}) 청구서가 취소되고 포함된 수강권도 회수돼요.',
  paymentsReleased: '납부된 금액({{amount}})은 다른 청구서에 충당되거나 이월돼요.',
  draftDeleted: '임시 청구서({{amount}})가 삭제되고 포함된 수강권도 회수돼요.',
  invoiceReplaced:
    '{{name}} 학생에게 이 수업({{amount}})을 이미 청구했어요. {{number}} 청구서를 취소하고 이 수업을 뺀 청구서를 새로 발행해요.',
  makeupKept: '{{name}} 학생의 보강 출석이 이미 기록돼 있어요. 추가 수업으로 남아요.',
};
