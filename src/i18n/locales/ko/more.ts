import type { Translation } from '../../translation';
import type * as en from '../en/more';

export const more: Translation<typeof en.more> = {
  teaching: '수업 관리',
  money: '정산 관리',
  notebook: '데이터와 설정',
  Classes: {
    title: '수업',
    detail: '시간표, 수업료, 명단',
  },
  Absences: {
    title: '결석과 보강',
    detail: '보강이 필요한 학생',
  },
  Planner: {
    title: '수업 계획',
    detail: '계획과 알림',
  },
  Teachers: {
    title: '강사',
    detail: '연락처, 수업, 강사료',
  },
  DaysOff: {
    title: '휴무일',
    detail: '공휴일과 방학',
  },
  PackageTemplates: {
    title: '수강권',
    detail: '판매하는 수강권 종류',
  },
  Expenses: {
    title: '지출',
    detail: '비용과 영수증',
  },
  Statistics: {
    title: '통계',
    detail: '수입, 수업, 출석률',
  },
  CsvExports: {
    title: '회계용 내보내기',
    detail: '기록을 스프레드시트로',
  },
  Backups: {
    detail: '휴대폰 밖에 사본 보관',
  },
  Settings: {
    detail: '로고, 규정, 언어, 잠금',
  },
};
