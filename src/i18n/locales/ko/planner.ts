import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {
  title: '수업 계획',
  add: '새 계획',
  filters: {
    open: '할 일',
    done: '완료',
  },
  sections: {
    overdue: '기한 지남',
    today: '오늘',
    upcoming: '예정',
    undated: '날짜 없음',
  },
  empty: {
    open: {
      title: '계획이 없어요',
      hint: '수업 계획과 메모를 여기에 적어 두세요.',
    },
    done: {
      title: '완료한 계획이 없어요',
      hint: '완료한 계획이 여기에 표시돼요.',
    },
  },
  doneLabel: '완료: {{title}}',
  completed: '계획을 완료했어요',
  reopened: '할 일로 되돌렸어요',
  linked: {
    title: '계획',
    empty: '아직 계획이 없어요.',
  },
  editor: {
    editTitle: '계획 수정',
    title: '제목',
    titlePlaceholder: '모의고사 준비',
    whenSection: '일정',
    time: '시간',
    none: '없음',
    linkSection: '연결',
    reminder: '알림 받기',
    reminderAt: '{{date}} {{time}}',
    reminderPassed: '알림 시간이 이미 지났어요.',
    reminderNeedsDate: '알림을 받으려면 날짜를 선택하세요.',
    delete: '계획 삭제',
    deleteTitle: '이 계획을 삭제할까요?',
    deleteMessage: '메모와 알림도 함께 삭제돼요.',
    deleted: '계획을 삭제했어요',
  },
};
