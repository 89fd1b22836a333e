import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other: '출석 기록 {{count}}건과 관련 차감, 청구, 결석이 취소돼요.',
  chargesWaived_other: '수업 {{count}}회({{amount}})는 청구되지 않아요.',
  lessonsRebilled_other: '수강권에서 차감된 {{count}}회는 다른 수강권으로 옮겨지거나 청구서 초안에 추가돼요.',
  invoiceVoided: '{{number}} 청구서({{amount}})가 취소되고 포함된 수강권도 회수돼요.',
  paymentsReleased: '납부된 금액({{amount}})은 다른 청구서의 납부액으로 쓰이거나 이월돼요.',
  draftDeleted: '이 초안({{amount}})이 삭제되고 포함된 수강권도 회수돼요.',
  invoiceReplaced:
    '{{name}} 학생에게 이 수업({{amount}})을 이미 청구했어요. {{number}} 청구서를 취소하고 이 수업을 뺀 청구서를 새로 발행해요.',
  makeupKept: '{{name}} 학생의 보강 출석이 이미 기록돼 있어요. 추가 수업으로 남아요.',

  movedSessionReinstated: '휴강한 수업이에요. 새 날짜({{date}})로 옮기면 휴강이 취소돼요.',
  scheduledMakeupsCancelled_other: '보강 {{count}}회가 취소되어 날짜를 다시 잡아야 해요.',
  dayOffSessionsReinstated_other: '휴강했던 수업 {{count}}회가 시간표에 다시 들어가요.',
  dayOffRemoved: '이 기간의 정기 수업이 더 이상 자동으로 휴강되지 않아요.',

  classArchived: '기록은 남고 언제든 보관을 해제할 수 있어요.',
  classSessionsRemoved_other: '예정된 수업 {{count}}회가 시간표에서 빠져요.',
  classDeleted: '{{name}} 수업과 모든 회차, 메모가 삭제돼요. 되돌릴 수 없어요.',

  monthlyFeesWaived_other: '월 수강료 {{count}}건({{amount}})은 앞으로도 청구되지 않아요.',

  invoiceNumberRaised: '다음 청구서는 {{number}}부터 시작해요. 더 낮은 번호로는 되돌릴 수 없어요.',

  studentLeavesClasses_other: '{{name}} 학생이 오늘부터 수업 {{count}}개에서 빠져요. 기록과 잔액은 남아요.',
  studentErased: '{{name}} 학생의 연락처와 메모가 영구히 지워져요. 발행한 청구서, 납부 내역, 통계는 남아요.',
  studentFeesDropped: '아직 청구하지 않은 월 수강료({{amount}})는 앞으로도 청구되지 않아요.',
  studentSessionsForfeited_other: '납부했지만 사용하지 않은 {{count}}회가 사라져요.',

  teacherDeleted: '{{name}} 강사의 연락처와 메모가 삭제돼요. 수업은 강사 없이 남아요.',
};
