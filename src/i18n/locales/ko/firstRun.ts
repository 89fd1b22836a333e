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
};
