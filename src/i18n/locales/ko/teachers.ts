import type { Translation } from '../../translation';
import type * as en from '../en/teachers';

export const teachers: Translation<typeof en.teachers> = {
  title: '강사',
  add: '강사 추가',
  empty: {
    title: '아직 강사가 없어요',
    hint: '함께 가르치는 강사를 추가하고 수업을 맡겨 보세요.',
  },
  classCount_other: '수업 {{count}}개',
  noClasses: '맡은 수업 없음',
  editor: {
    createTitle: '새 강사',
    editTitle: '강사 수정',
    addPayRate: '강사료 설정',
    payRate: '강사료 단가',
    payRateHint: '강사료를 주지 않는다면 비워 두세요.',
    payRateUnit: '계산 방법',
    units: {
      hour: '시간당',
      session: '회당',
    },
  },
  rate: {
    hour: '시간당 {{amount}}',
    session: '회당 {{amount}}',
  },
  classes: '맡은 수업',
  classesHint: '수업을 만들거나 수정할 때 이 강사를 선택하세요.',
  openClasses: '수업 보기',
  taught: '진행한 수업',
  taughtHint: '출석하거나 지각한 학생이 있는 수업만 세요.',
  recentSessions: '최근 수업',
  hours: '{{hours}}시간',
  pay: {
    section: '강사료',
    record: '지출 기록',
    recorded: '기록됨',
    recordTitle: '지출로 기록할까요?',
    recordMessage: '{{name}} 강사료 {{amount}}을(를) {{month}} 지출에 기록해요.',
    recordConfirm: '기록하기',
    recordedToast: '{{amount}} 지출로 기록했어요',
    currentAmount: '현재 단가로는 {{amount}}',
    update: '지출 금액 변경: {{amount}}',
    openExpense: '지출 열기',
    category: '강사료',
  },
  archivedMessage: '이 강사는 수업에 배정할 수 없어요.',
  archivedToast: '강사를 보관했어요',
  restoredToast: '강사 보관을 해제했어요',
  deletedToast: '강사를 삭제했어요',
  deleteTitle: '이 강사를 삭제할까요?',
  archiveInsteadTitle: '대신 보관할까요?',
};

export const teachersErrors: Translation<typeof en.teachersErrors> = {
  teacherHasTaught: '{{name}} 강사는 진행한 수업이 있어 삭제할 수 없고 보관만 할 수 있어요.',
  teacherPayIsZero: '이 달에는 기록할 강사료가 없어요.',
};

export const teachersConsequences: Translation<typeof en.teachersConsequences> = {
  teacherDeleted: '{{name}} 강사의 연락처와 메모가 삭제돼요. 수업은 강사 없이 남아요.',
};
