import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: '학생',
    add: '학생 추가',
    import: '스프레드시트에서 가져오기',
    search: '이름, 학부모, 전화, 이메일',
    filters: {
      active: '전체',
      owing: '미납',
      archived: '보관됨',
    },
    empty: {
      active: {
        title: '아직 학생이 없어요',
        hint: '가르치는 학생을 추가해 보세요.',
      },
      owing: {
        title: '미납이 없어요',
        hint: '미납이 있는 학생이 여기에 표시돼요.',
      },
      archived: {
        title: '보관한 학생이 없어요',
        hint: '보관한 학생이 여기에 표시돼요.',
      },
    },
  },
  editor: {
    createTitle: '새 학생',
    editTitle: '학생 정보 수정',
    contactSection: '연락처',
    guardianName: '학부모',
    guardianHint: '청구서의 받는 분으로 표시돼요.',
  },
  account: {
    balance: '잔액',
    owing: '미납',
    inCredit: '이월 있음',
    settled: '미납 없음',
    uninvoiced: '미청구 {{amount}}',
    openingDebt: 'Chalkbook 사용 전 미납 {{amount}} 포함',
    recordPayment: '납부 등록',
    createInvoice: '청구서 만들기',
    refund: '이월 금액 환불',
    shareStatement: '내역서 공유',
    statement: '내역서',
  },
  detail: {
    packages: '수강권',
    showAll: '모두 보기',
    morePackages_other: '외 {{count}}개',
    classes: '수업',
    noClasses: '아직 듣는 수업이 없어요.',
    joinClass: '수업 선택',
    noContacts: '아직 전화번호나 이메일이 없어요.',
    addContacts: '연락처 추가',
    noNotes: '수준, 목표, 시험 날짜를 적어 두세요.',
    addNotes: '메모 추가',
    archivedHint: '목록에는 보이지 않아요. 기록과 잔액은 남아 있어요.',
    tabs: {
      attendance: '출결',
      profile: '정보',
      invoices: '청구서',
      payments: '납부',
      absences: '결석',
      notes: '메모',
    },
    empty: {
      attendance: '출석을 체크하면 여기에 표시돼요.',
      invoices: '아직 청구서가 없어요.',
      payments: '아직 납부 내역이 없어요.',
      absences: '사전 결석이 없어요.',
    },
  },
  removal: {
    archiveTitle: '{{name}} 학생을 보관 처리할까요?',
    archived: '{{name}} 학생을 보관 처리했어요',
    restored: '{{name}} 학생을 목록으로 되돌렸어요',
    deleteTitle: '{{name}} 학생을 삭제할까요?',
    deleted: '{{name}} 학생을 삭제했어요',
    blockedTitle: '대신 보관할까요?',
    blockedHint: '보관하면 수업에서 빠지고 목록에서 숨겨져요. 기록과 잔액은 남아요.',
  },
  opening: {
    title: '시작 잔액',
    summary: 'Chalkbook 사용 전의 횟수와 금액',
    hint: 'Chalkbook을 쓰기 전의 상태예요. 납부를 등록하기 전에는 수입에 포함되지 않아요.',
    sessionCount: '미리 납부한 횟수',
    balanceKind: '시작할 때의 잔액',
    kinds: {
      debt: '미납',
      credit: '이월 금액',
    },
  },
};
