import type { Translation } from '../../translation';
import type * as en from '../en/dashboard';

export const dashboard: Translation<typeof en.dashboard> = {
  greeting: '안녕하세요, {{name}}',
  empty: {
    title: '첫 수업을 시작해 볼까요?',
    hint: '오늘의 수업이 여기에 표시돼요.',
    createClass: '첫 수업 만들기',
    addStudent: '학생 추가',
  },
  add: {
    session: '1회 수업',
    student: '새 학생',
    class: '새 정기 수업',
    payment: '납부 등록',
    package: '수강권 판매',
    expense: '새 지출',
  },
  hero: {
    current: '수업 중 · {{time}}까지',
    ended: '{{time}}에 끝났어요',
    next: '다음 수업',
    tomorrow: '내일',
    allPresent: '모두 출석',
    restPresent: '나머지 출석',
    marked_other: '{{count}}명 출석 처리',
    deducted_other: '수강권 {{count}}회 차감',
    charged: '{{amount}} 청구 예정',
    undone: '출석 체크를 취소했어요',
  },
  today: {
    empty: '오늘은 수업이 없어요.',
  },
  plans: {
    title: '오늘의 계획',
  },
  seeAll: '모두 보기',
  attention: {
    title: '확인 필요',
    seeAll: '{{total}}건 모두 보기',
    itemCount_other: '{{count}}건',
    empty: {
      title: '모두 처리했어요',
      hint: '지금 확인할 일이 없어요.',
    },
    kinds: {
      overdue: '연체',
      unmarked: '출석 미체크',
      exhaustedPackage: '남은 횟수 없음',
      billing: '청구 대기',
      dueSoon: '납부 기한 임박',
      endingPackage: '수강권 종료 임박',
      absence: '보강',
      owing: '미납',
      backup: '백업',
    },
    groups: {
      overdue: '연체 중인 학생 {{total}}명',
      unmarked: '출석 미체크 수업 {{total}}회',
      exhaustedPackage: '남은 횟수가 없는 학생 {{total}}명',
      dueSoon: '납부 기한 임박 {{total}}건',
      endingPackage: '곧 끝나는 수강권 {{total}}개',
      absence: '보강이 필요한 결석 {{total}}건',
      owing: '미납 학생 {{total}}명',
    },
    debt: {
      title: '{{name}} 미납 {{amount}}',
      invoiceCount: '청구서 {{total}}건',
      opening: '시작 잔액',
      overdue_other: '{{count}}일 연체',
      dueToday: '오늘까지',
      due: '{{date}}까지',
    },
    unmarked: '{{name}} 출석 미체크',
    package: {
      exhausted: '{{name}} 남은 횟수 없음',
      low_other: '{{name}} {{count}}회 남음',
      expiring: '{{name}} 수강권 만료 임박',
      validUntil: '{{date}}까지 유효',
      renew: '새 수강권 판매',
      dismiss: '{{name}} 알림 숨기기',
      dismissed: '다음 수강권까지 숨겼어요',
    },
    absence: {
      title: '{{name}} 보강 필요',
      past: '{{date}} {{name}} 결석',
      future: '{{date}} {{name}} 결석 예정',
    },
    billing: {
      title: '{{month}} 수업료를 청구할 수 있어요',
      hint: '초안을 확인하고 보내기',
    },
    backup: {
      title: '백업할 때예요',
      hint: '최근 변경 내용이 이 휴대폰에만 있어요',
    },
  },
};
