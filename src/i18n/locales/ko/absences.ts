import type { Translation } from '../../translation';
import type * as en from '../en/absences';

export const absences: Translation<typeof en.absences> = {
  title: '결석과 보강',
  filters: {
    open: '미정',
    scheduled: '보강 예정',
    history: '지난 기록',
  },
  empty: {
    open: {
      title: '보강이 필요한 학생이 없어요',
      hint: '‘사전 결석’으로 체크하면 여기에 표시돼요.',
    },
    scheduled: {
      title: '예정된 보강이 없어요',
      hint: '‘미정’에 있는 결석에서 보강을 잡아 보세요.',
    },
    history: {
      title: '아직 기록이 없어요',
      hint: '보강을 마쳤거나 하지 않기로 한 결석이 여기에 남아요.',
    },
  },
  openCalendar: '시간표 열기',
  showOpen: '보강 미정 결석 보기',
  states: {
    open: '보강 잡기',
    scheduled: '보강 예정',
    completed: '보강 완료',
    waived: '보강 없음',
  },
  missed: '{{date}} {{name}} 결석',
  makeupOn: '보강: {{date}}',
  makeupMissed: '{{date}} 보강 결석',
  schedule: '보강 잡기',
  waive: '보강하지 않기',
  waived: '보강하지 않기로 했어요',
  openMakeup: '보강 열기',
  openMissed: '결석한 수업 열기',
  reopen: '보강 대상으로 되돌리기',
  reopened: '결석을 미정으로 되돌렸어요',
  leave: {
    confirm: '빼기',
    action: '이 보강에서 빼기',
    message: '{{name}} 학생의 결석이 미정으로 돌아가요. 다른 학생이 없으면 보강은 취소돼요.',
  },
  editor: {
    submit: '보강 잡기',
    newSection: '새 보강',
    joinSection: '예정된 보강에 참여',
    join: '참여',
    joinTitle: '이 보강에 참여할까요?',
    billingHint: '출석을 체크할 때 결석한 수업과 같은 조건으로 한 번만 차감되거나 청구돼요.',
    scheduled: '{{date}}에 보강을 잡았어요',
  },
};
