import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {
  welcome: 'Chalkbook에 어서 오세요',
  tagline: '수업, 출석, 수업료를 한곳에서. 계정 없이 모든 데이터가 이 휴대폰에만 저장돼요.',
  language: '언어',
  businessTitle: '어떤 이름으로 시작할까요?',
  businessHint: '나중에 설정에서 바꿀 수 있어요.',
  businessName: '상호',
  businessNameHint: '선생님 이름도 괜찮아요. 청구서에 표시돼요.',
  currency: '통화',
  start: '시작하기',
  defaultBillingPolicy:
    '청구서에 적힌 기한까지 납부 부탁드립니다. 수강권은 유효 기간 내에 사용하실 수 있습니다. 초과 납부하신 금액은 다음 청구서로 이월됩니다.',
  defaultDiaryPolicy:
    '결석 시 미리 연락 주시면 보강을 잡아 드립니다. 무단 결석은 수업료가 청구되며, 휴강은 청구되지 않습니다.',
  currencies: {
    EUR: '유로',
    USD: '미국 달러',
    GBP: '영국 파운드',
    VND: '베트남 동',
    JPY: '일본 엔',
    KRW: '대한민국 원',
    MXN: '멕시코 페소',
    ARS: '아르헨티나 페소',
    CLP: '칠레 페소',
    COP: '콜롬비아 페소',
    PEN: '페루 솔',
    CAD: '캐나다 달러',
    AUD: '호주 달러',
  },
  more: {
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
  },
};
