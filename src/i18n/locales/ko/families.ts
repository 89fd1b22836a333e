import type { Translation } from '../../translation';
import type * as en from '../en/families';

export const families: Translation<typeof en.families> = {
  title: '가족',
  balance: '가족 잔액',
  siblingOwes: '형제자매 미납',
  members: '형제자매',
  siblingNames_other: '형제자매: {{names}}',
  link: '형제자매 연결',
  linkHint: '잔액과 납부를 한 번에 관리해요.',
  linked: '형제자매를 연결했어요',
  unlink: '{{name}} 연결 해제',
  unlinkMessage: '청구서, 수강권, 잔액은 그대로 남아요.',
  unlinkConfirm: '연결 해제',
  unlinked: '{{name}} 연결을 해제했어요',
  rename: '가족 이름 변경',
  renameHint: '내역서의 받는 분으로 표시돼요.',
  payment: {
    title: '가족 납부',
    split: '배분(오래된 미납부터)',
    creditStudent: '남는 금액({{amount}})을 이월할 학생',
    stillOwes: '미납 {{amount}} 남음',
    willHaveCredit: '{{amount}} 이월',
    issuesDraft: '초안이 ‘보냄’으로 표시돼요',
    willBeSettled: '완납 처리돼요',
    saved: '{{amount}} 납부를 등록했어요',
  },
};
