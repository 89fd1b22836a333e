import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const calendar: Translation<typeof en.calendar> = {
  hours: '{{hours}}시간',
  previousWeek: '이전 주',
  nextWeek: '다음 주',
  goToDate: '날짜로 이동',
  showAgenda: '목록으로 보기',
  showGrid: '시간표로 보기',
  filterByTeacher: '강사별로 보기',
  allTeachers: '모든 강사',
  addSession: '1회 수업 추가',
  empty: {
    title: '이 주에는 수업이 없어요',
    gridHint: '시간을 길게 눌러 수업을 추가하거나 정기 수업을 만들어 보세요.',
    agendaHint: '정기 수업을 만들거나 1회 수업을 추가해 보세요.',
  },
  clash: {
    title: '이 시간에 이미 수업이 있어요',
    people: '{{names}}: {{session}}',
    more_other: '외 {{count}}회.',
    hint: '그대로 저장할 수 있어요.',
  },
  session: {
    createTitle: '1회 수업',
    editTitle: '수업 변경',
    noClass: '정기 수업 없음',
    classHint: '수업을 고르면 그 수업의 학생이 모두 포함돼요.',
    title: '제목',
    titlePlaceholder: '체험 수업',
    price: '학생당 금액',
    whenSection: '일시',
    singleChange: '이번 수업만 바뀌고 다른 회차는 그대로예요.',
    marked: '출석을 체크한 수업이라 날짜와 금액은 바꿀 수 없어요.',
    added: '{{date}}에 수업을 추가했어요',
  },
  daysOff: {
    title: '휴무일',
    defaultName: '휴무일',
    add: '휴무일 추가',
    emptyTitle: '아직 휴무일이 없어요',
    emptyHint: '휴가 기간의 수업을 한 번에 휴강할 수 있어요.',
    upcoming: '예정',
    past: '지난 휴무일',
    name: '사유(선택)',
    namePlaceholder: '공휴일',
    startDate: '시작일',
    endDate: '종료일',
    allClasses: '모든 수업',
    noSessions: '아직 휴강할 수업이 없어요',
    preview_other: '수업 {{count}}회가 휴강돼요',
    keptSessions: '이미 출석을 체크한 수업:',
    moreKeptSessions: '외 {{number}}회',
    previewHint: '출석을 체크한 수업은 그대로예요. 나중에 이 기간에 생기는 정기 수업도 휴강돼요.',
    cancelled_other: '{{count}}회 휴강',
    remove: '{{name}} 제거',
    removeTitle: '이 휴무일을 제거할까요?',
    removed: '휴무일을 제거했어요',
  },
};

export const calendarErrors: Translation<typeof en.calendarErrors> = {
  sessionNeedsStudent: '학생을 한 명 이상 선택하세요.',
  markedSessionMoved: '출석을 체크한 수업은 날짜를 바꿀 수 없어요. 먼저 출석 체크를 지우세요.',
  markedSessionRepriced: '출석을 체크한 수업은 금액을 바꿀 수 없어요. 먼저 출석 체크를 지우세요.',
  markedStudentRemoved: '{{name}} 학생은 출석이 체크되어 있어요. 먼저 지우세요.',
  markedSessionDeleted: '출석을 체크한 수업은 삭제할 수 없어요. 먼저 휴강하세요.',
  recurringSessionDeleted: '정기 수업은 휴강할 수 있지만 삭제할 수는 없어요.',
};

export const calendarConsequences: Translation<typeof en.calendarConsequences> = {
  movedSessionReinstated: '휴강한 수업이에요. {{date}}(으)로 옮기면 휴강이 취소돼요.',
  scheduledMakeupsCancelled_other: '보강 {{count}}회가 취소되어 날짜를 다시 잡아야 해요.',
  dayOffSessionsReinstated_other: '휴강했던 수업 {{count}}회가 일정에 다시 들어가요.',
  dayOffRemoved: '이 휴무일로 인한 휴강이 더 이상 적용되지 않아요.',
};
