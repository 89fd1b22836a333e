import type { Translation } from '../../translation';
import type * as en from '../en/expenses';

export const expenses: Translation<typeof en.expenses> = {
  title: '지출',
  add: '지출 추가',
  total: '지출 합계',
  count_other: '{{count}}건',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  hasReceipt: '영수증 있음',
  empty: {
    title: '이 달에는 지출이 없어요',
    hint: '임대료나 교재비를 적으면 실제 수익이 보여요.',
  },
  editor: {
    createTitle: '새 지출',
    editTitle: '지출 수정',
    category: '분류',
    categoryPlaceholder: '직접 입력하거나 아래에서 선택',
    suggestions: '추천 분류',
    note: '메모',
    delete: '지출 삭제',
    deleteTitle: '이 지출을 삭제할까요?',
    deleteMessage: '이 금액({{amount}})이 지출과 통계에서 빠지고 영수증 사진도 삭제돼요.',
    deleted: '지출을 삭제했어요',
  },
  receipt: {
    title: '영수증',
    hint: '증빙용으로 영수증 사진을 남겨 두세요.',
    add: '사진 추가',
    replace: '바꾸기',
    view: '영수증 보기',
    zoomIn: '확대',
    zoomOut: '축소',
  },
  categories: {
    materials: '교재비',
    rent: '임대료',
    travel: '교통비',
    software: '소프트웨어',
    advertising: '광고비',
    utilities: '공과금',
  },
};
