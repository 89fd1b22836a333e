import type { Translation } from '../../translation';
import type * as en from '../en/classes';

export const classes: Translation<typeof en.classes> = {
  title: '수업',
  count_other: '수업 {{count}}개',
  add: '수업 만들기',
  search: '수업 검색',
  filters: {
    active: '진행 중',
    archived: '보관됨',
  },
  empty: {
    active: {
      title: '아직 수업이 없어요',
      hint: '요일과 시간을 한 번만 정하면 달력이 채워져요.',
    },
    archived: {
      title: '보관한 수업이 없어요',
      hint: '보관한 수업의 기록은 여기에 남아요.',
    },
  },
  noWeekdays: '정해진 요일 없음',
  ended: '종료',
  perSession: '회당 {{amount}}',
  perMonth: '월 {{amount}}',
  editor: {
    createTitle: '새 수업',
    editTitle: '수업 수정',
    subject: '과목',
    color: '색상',
    scheduleSection: '일정',
    weekdays: '반복 요일',
    weekdaysHint: '요일을 고르지 않으면 달력에서 한 회씩 추가해요.',
    startDate: '시작일',
    endDate: '종료일',
    noEndDate: '없음',
    location: '장소',
    peopleSection: '학생·강사·수업료',
    price: '회당 수업료',
    priceHint: '수강권이 없는 학생에게 청구돼요.',
    editHint: '변경 내용은 앞으로의 수업에 적용돼요. 지난 수업과 출석을 체크한 수업은 그대로예요.',
    past: {
      title: '지난 수업도 추가할까요?',
      message_other:
        '{{date}}부터 오늘까지 수업이 {{count}}회 있어요. 여기서 출석을 체크하고 청구하려면 추가하세요.',
      confirm: '지난 수업 추가',
      decline: '건너뛰기',
    },
  },
  colors: {
    blue: '파랑',
    violet: '보라',
    green: '초록',
    orange: '주황',
    pink: '분홍',
    teal: '청록',
    gold: '금색',
    red: '빨강',
    olive: '올리브',
    slate: '회색',
  },
  detail: {
    since: '{{date}}부터',
    archivedHint: '보관한 수업이라 새 회차가 생기지 않아요.',
    sessions: '수업 회차',
    periods: {
      upcoming: '예정',
      past: '지난 수업',
    },
    empty: {
      upcoming: '예정된 수업이 없어요.',
      past: '아직 진행한 수업이 없어요.',
    },
    archiveTitle: '이 수업을 보관할까요?',
    deleteTitle: '이 수업을 삭제할까요?',
    archiveInstead: '대신 보관할까요?',
    archived: '수업을 보관했어요',
    restored: '수업 보관을 해제했어요',
    deleted: '수업을 삭제했어요',
  },
  roster: {
    add: '학생 추가',
    empty: '아직 이 수업에 학생이 없어요.',
    joinDate: '첫 수업일',
    joinHint: '이날부터 모든 수업 명단에 들어가요.',
    leave: '수업 그만두기',
    leaveDate: '마지막 날',
    leaveHint: '출석 기록과 청구서는 그대로 남아요.',
    stay: '계속 수강하기',
    joins: '{{date}}부터 수강',
    leaves: '{{date}}까지',
    openStudent: '학생 보기',
  },
  rate: {
    change: '수업료 변경',
    mode: '수업료 방식',
    modes: {
      class_price: '기본 수업료',
      own_price: '개별 수업료',
      free: '무료',
      monthly_fee: '월 수강료',
    },
    hints: {
      class_price: '회마다 수강권에서 차감하거나 {{amount}}을(를) 청구해요.',
      own_price: '회마다 수강권에서 차감하거나 이 금액을 청구해요.',
      free: '수업료가 없고 수강권도 차감하지 않아요.',
      monthly_fee: '한 달 정액이에요. 그달의 초안을 보낼 때 추가돼요.',
    },
    fee: '한 달 금액',
    startMonth: '적용 시작 월',
    startHint: '출석을 체크한 수업과 이미 청구한 수강료는 바뀌지 않아요.',
    scheduled: '{{month}}부터: {{rate}}',
  },
};

export const classesErrors: Translation<typeof en.classesErrors> = {
  classHasHistory: '출석, 수강료 또는 수강권 기록이 있어 삭제할 수 없어요.',
  monthBilledPerSession: '이미 회당으로 정산한 수업이 있어요. 월 수강료는 {{date}}부터 적용할 수 있어요.',
  monthBilledByFee: '그달은 이미 월 수강료가 적용됐어요. {{date}}부터 바꿀 수 있어요.',
};

export const classesConsequences: Translation<typeof en.classesConsequences> = {
  classArchived: '기록은 남고 언제든 보관을 해제할 수 있어요.',
  classSessionsRemoved_other: '예정된 수업 {{count}}회가 일정에서 빠져요.',
  classDeleted: '{{name}} 수업과 모든 회차, 메모가 삭제돼요. 되돌릴 수 없어요.',
};
