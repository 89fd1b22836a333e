import type { Translation } from '../../translation';
import type * as en from '../en/reminders';

export const reminders: Translation<typeof en.reminders> = {
  title: '알림',
  leadTime: '수업·계획 전 알림',
  lead: {
    atStart: '시작할 때',
    minutes_other: '{{count}}분 전',
    hours_other: '{{count}}시간 전',
  },
  undetermined: {
    title: '수업을 놓치지 마세요',
    message: '수업과 계획 전에 Chalkbook이 알려 드려요.',
    action: '알림 켜기',
  },
  denied: {
    title: '알림이 꺼져 있어요',
    message: '알림을 허용해야 알려 드릴 수 있어요. 다른 기능은 그대로 쓸 수 있어요.',
    action: '휴대폰 설정 열기',
  },
  inexact: {
    title: '알림이 늦을 수 있어요',
    message: '제시간에 받으려면 ‘알람 및 리마인더’를 허용하세요.',
    action: '허용',
  },
  renewal: {
    title: '알림을 계속 받으려면 Chalkbook을 열어 주세요',
    body: '앱을 열면 다음 알림이 설정돼요.',
  },
};
