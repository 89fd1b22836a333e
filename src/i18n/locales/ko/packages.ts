import type { Translation } from '../../translation';
import type * as en from '../en/packages';

export const packages: Translation<typeof en.packages> = {
  sell: '수강권 판매',
  openingName: '미리 결제한 횟수',
  noExpiry: '기한 없음',
  validUntil: '{{date}}까지 유효',
  expiredOn: '{{date}}에 만료',
  usedUp: '모두 사용',
  expired: '만료',
  allClasses: '모든 수업',
  onlyClasses: '{{names}} 전용',
  noClasses: '삭제된 수업 전용',
  dayCount_other: '{{count}}일',
  usage: '{{total}}회 중 {{used}}회 사용',
  fields: {
    template: '수강권',
    nameExample: '10회권',
    sessionCount: '횟수',
    validityDays: '유효 기간(일)',
    classes: '사용 가능한 수업',
    expiryDate: '유효 기한',
  },
  cover: {
    label: '아직 청구하지 않은 수업에 사용',
    hint: '초안에 올라간 수업을 이 횟수에서 차감해요.',
    saleHint_other: '{{count}}회({{amount}})를 수강권에서 차감해요.',
  },
  templates: {
    title: '수강권 종류',
    add: '새 수강권 종류',
    edit: '수강권 종류 수정',
    editHint: '이미 판매한 수강권은 바뀌지 않아요.',
    emptyTitle: '아직 수강권 종류가 없어요',
    emptyHint: '한 번 만들어 두면 바로 판매할 수 있어요.',
    deleteTitle: '{{name}}을(를) 삭제할까요?',
    deleted: '수강권 종류를 삭제했어요',
  },
  sale: {
    preview: '저장하면',
    sessionsLeft: '남은 횟수',
    draftTotal: '청구서 초안',
    draftHint: '바로 보낼 수 있어요',
    saved: '수강권을 판매했어요. 청구서를 보낼 수 있어요.',
  },
  detail: {
    renew: '재등록',
    changeExpiry: '기한 변경',
    extend: '기한 연장',
    purchase: '{{date}}에 구매',
    lessons: '사용한 수업',
    noLessons: '아직 사용한 수업이 없어요.',
  },
};

export const packagesErrors: Translation<typeof en.packagesErrors> = {
  expiryTooEarly: '구매일 또는 마지막 사용일인 {{date}} 이후로 선택해 주세요.',
};

export const packagesConsequences: Translation<typeof en.packagesConsequences> = {};
