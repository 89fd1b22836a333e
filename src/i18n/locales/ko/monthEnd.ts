import type { Translation } from '../../translation';
import type * as en from '../en/monthEnd';

export const monthEnd: Translation<typeof en.monthEnd> = {
  title: '초안 보내기',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  toSend: '보낼 청구서',
  sent: '보냄',
  allSent: '모두 보냈어요',
  progress_other: '{{count}}가정 중 {{sent}}가정에 보냈어요',
  position: '{{total}}가정 중 {{position}}번째',
  laterLines_other: '이후 {{count}}건은 다음 초안으로',
  start: '보내기 시작',
  resume: '이어서 보내기',
  skip: '건너뛰기',
  stop: '잠시 멈추기',
  unmarked: {
    title_other: '출석 미체크 수업 {{count}}회',
    message: '청구 누락이 없도록 출석부터 체크하세요.',
  },
  unbilled: {
    message: '{{month}}분 월 수강료가 아직 청구되지 않았어요.',
    action: '해당 월 확인',
  },
  fees: {
    add_other: '월 수강료 {{count}}건 추가',
    added_other: '월 수강료 {{count}}건을 추가했어요',
    waive: '{{month}}분 월 수강료 청구하지 않기',
    waiveConfirm: '청구하지 않기',
  },
  empty: {
    title: '보낼 청구서가 없어요',
    hint: '이 달에는 초안이나 월 수강료가 없어요.',
  },
};
