import type { Translation } from '../../translation';
import type * as en from '../en/invoices';

export const invoices: Translation<typeof en.invoices> = {
  draftTitle: '청구서 초안',
  row: {
    noLines: '항목 없음',
    paid: '{{amount}} 납부',
    due: '{{date}}까지',
    monthlyFee: '{{name}} 월 수강료',
  },
  issueDate: '발행일',
  dueDate: '납부 기한',
  lines: '항목',
  lineKinds: {
    package: '수강권',
    prepaid_session: '1회 수업',
    session: '수업료',
    monthly_fee: '월 수강료',
    custom: '기타 항목',
  },
  list: {
    add: '새 청구서',
    search: '학생 또는 청구서 번호',
    closeSearch: '검색 닫기',
    outstanding: '미수금',
    drafts: '초안',
    emptyTitle: '아직 청구서가 없어요',
    emptyHint: '출석 체크한 수업과 판매한 수강권이 여기에 초안으로 모여요.',
    emptyStatuses: {
      draft: '보낼 초안이 없어요.',
      issued: '미납 청구서가 없어요.',
      partially_paid: '일부 납부된 청구서가 없어요.',
      paid: '아직 완납된 청구서가 없어요.',
      void: '취소된 청구서가 없어요.',
    },
  },
  sent: {
    title: '보내셨나요?',
    message: '보낸 청구서는 잔액에 반영되고 항목이 확정돼요.',
    yes: '보냈어요',
    no: '아직이에요',
  },
  actions: {
    sharePdf: 'PDF 공유',
    shareText: '텍스트로 공유',
    print: '인쇄',
    markSent: '보냄으로 표시',
    remind: '납부 안내 보내기',
    showQr: '결제 QR 코드 보기',
    editTerms: '납부 기한 및 메모',
    correct: '청구서 정정',
    void: '청구서 취소',
    deleteDraft: '초안 삭제',
  },
  detail: {
    payments: '납부 내역',
    issued: '보냄으로 표시했어요',
    voidTitle: '이 청구서를 취소할까요?',
    voided: '청구서를 취소했어요',
    deleteTitle: '이 초안을 삭제할까요?',
    deleted: '초안을 삭제했어요',
    overdue_other: '납부 기한이 {{count}}일 지났어요.',
    replaced: '이 청구서는 정정본으로 대체됐어요.',
    replaces: '이전 청구서를 정정한 청구서예요.',
    openInvoice: '{{number}} 열기',
  },
  editor: {
    editTitle: '초안 수정',
    noLines: '수강권, 1회 수업 또는 기타 항목을 추가하세요.',
    addLine: '항목 추가',
    removeLine: '항목 제거',
    lineHints: {
      package: '저장하면 바로 쓸 수 있어요',
      prepaid_session: '선결제라서 출석해도 다시 청구되지 않아요',
      custom: '교재비, 응시료 등',
    },
    template: '수강권',
    description: '내용',
    quantity: '수량',
    sessionCount: '수강권당 횟수',
    coverLessons_other: '이미 청구된 {{count}}회에 수강권 사용',
    whenSent: '보내는 날',
    afterDays_other: '{{count}}일 후',
    notesHint: '청구서에 인쇄돼요.',
    correctionNotice:
      '저장하면 {{number}} 청구서가 취소되고, 납부 내역과 수강권을 이어받은 새 청구서가 발행돼요.',
    corrected: {
      title: '정정한 청구서를 보낼까요?',
      message: '학부모님이 받은 이전 청구서는 취소됐어요.',
      later: '나중에',
    },
  },
};

export const invoicesErrors: Translation<typeof en.invoicesErrors> = {};

export const invoicesConsequences: Translation<typeof en.invoicesConsequences> = {};
