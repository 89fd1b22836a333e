import type { Translation } from '../../translation';
import type * as en from '../en/sessions';

export const sessions: Translation<typeof en.sessions> = {
  attendance: '출석',
  allPresent: '모두 출석',
  lesson: '수업 내용',
  topic: '주제',
  topicPlaceholder: '무엇을 배웠나요?',
  homework: '숙제',
  homeworkPlaceholder: '다음 시간까지 할 일',
  note: '메모',
  notePlaceholder: '수업은 어땠나요?',
  previousLesson: '지난 수업 · {{date}}',
  emptyRoster: '이 날짜에 등록된 학생이 없어요.',
  studentAction: '{{action}}: {{name}}',
  effects: {
    packageAvailable: '수강권: {{remaining}}회 남음',
    priceApplies: '수강권 없음: 1회 {{amount}}',
    deduction: '수강권: {{before}} → {{after}}회 남음',
    charge: '수강권 없음: 다음 청구서에 {{amount}}',
    deducted: '수강권 차감됨: {{remaining}}회 남음',
    charged: '다음 청구서에 {{amount}} 반영됨',
    invoiced: '{{number}}에 {{amount}} 반영됨',
    deductionReversal: '수강권에 1회가 돌아가요',
    chargeReversal: '청구서에서 {{amount}} 빠져요',
    monthlyFee: '월 수강료에 포함',
    noCharge: '요금 없음',
  },
  outcome: {
    deducted_other: '수강권 {{count}}회 차감',
    returned_other: '수강권 {{count}}회 복구',
    charged: '청구 예정 {{amount}}',
    uncharged: '{{amount}} 청구 취소',
    openReplacement_other: '새 청구서 열기',
  },
  excuse: {
    title: '사전 연락 결석으로 바꿀까요?',
    message:
      '무단 결석은 수업료가 계산되고 보강이 없어요. {{name}} 학생을 사전 연락 결석으로 바꾸면 이 수업 대신 보강이 계산돼요.',
    confirm: '바꾸기',
  },
  menu: {
    edit: '수정 또는 옮기기',
    editDetail: '날짜, 시간, 길이, 강사',
    openClass: '수업 정보 열기',
    cancel: '휴강하기',
    keep: '그대로 두기',
    reinstate: '휴강 취소',
    delete: '수업 삭제',
  },
  cancelTitle: '휴강할까요?',
  cancelMakeupMessage: '해당 결석이 미정으로 돌아가서 다른 보강을 잡을 수 있어요.',
  deleteTitle: '이 수업을 삭제할까요?',
  deleteMessage: '주제, 메모, 숙제와 함께 캘린더에서 사라져요.',
  cancelled: '휴강했어요',
  reinstated: '휴강을 취소했어요',
  deleted: '수업을 삭제했어요',
  cancelledMessage: '이 수업은 출석도 요금도 기록되지 않아요.',
  cancelledMakeupMessage: '다른 날 보강하려면 결석에서 다시 잡아 주세요.',
  summary: {
    share: '일지 공유',
    title: '수업 일지',
    recipient: '누구에게 보낼까요?',
    wholeClass: '반 전체',
    studentHint: '한 가정에 보내요. 다른 학생의 이름은 빠져요.',
    wholeClassHint: '모든 가정에 보내요. 출석 내용은 빠져요.',
    asText: '텍스트 공유',
    asPdf: 'PDF 공유',
    sessionsLeft: '남은 횟수',
    classmate: '[다른 학생]',
    line: '{{label}}: {{value}}',
  },
};

export const sessionsErrors: Translation<typeof en.sessionsErrors> = {};

export const sessionsConsequences: Translation<typeof en.sessionsConsequences> = {};
