import type { Translation } from '../../translation';
import type * as en from '../en/csvExports';

export const csvExports: Translation<typeof en.csvExports> = {
  title: '스프레드시트로 내보내기',
  intro: '세무사에게 보낼 수 있는 CSV 파일이에요. Excel, Numbers, Google 스프레드시트에서 열려요.',
  period: '기간',
  periodSection: '이 기간의 기록',
  listSection: '전체 명단',
  rowCount_other: '{{number}}행',
  noRows: '내보낼 내용이 없어요',
  kinds: {
    payments: '납부 내역',
    invoices: '청구서',
    expenses: '지출',
    attendance: '출석',
    students: '학생 명단',
  },
  headers: {
    date: '날짜',
    time: '시간',
    student: '학생',
    type: '구분',
    method: '납부 방법',
    invoiceNumber: '청구서 번호',
    amount: '금액',
    currency: '통화',
    issueDate: '발행일',
    dueDate: '납부 기한',
    discount: '할인',
    total: '합계',
    paid: '납부액',
    outstanding: '미납액',
    category: '분류',
    class: '수업',
    teacher: '강사',
    minutes: '시간(분)',
    mark: '출결',
    name: '이름',
    guardian: '학부모',
    phone: '연락처',
    email: '이메일',
    notes: '메모',
    status: '상태',
    familyNumber: '가족 번호',
    family: '가족',
  },
  paymentKinds: {
    payment: '납부',
    refund: '환불',
  },
  activeStatus: '수강 중',
};

export const csvExportsErrors: Translation<typeof en.csvExportsErrors> = {};

export const csvExportsConsequences: Translation<typeof en.csvExportsConsequences> = {};
