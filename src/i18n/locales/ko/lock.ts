import type { Translation } from '../../translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: '앱 잠금',
  enable: 'Chalkbook 잠그기',
  enableHint: '실행할 때와 1분 이상 벗어났을 때',
  change: '비밀번호 변경',
  explanation:
    '휴대폰에 지문이나 얼굴이 등록돼 있으면 생체 인증으로 잠금을 풀 수 있어요. 잠금을 켜면 앱 전환 화면에 내용이 보이지 않고 Android에서는 캡처가 차단돼요. 내보낸 백업은 잠기지 않아요.',
  enter: '비밀번호를 입력하세요',
  enterCurrent: '현재 비밀번호를 입력하세요',
  create: '4~6자리 비밀번호를 정하세요',
  repeat: '한 번 더 입력하세요',
  mismatch: '비밀번호가 서로 달라요. 처음부터 다시 입력하세요.',
  wrong: '비밀번호가 틀렸어요. 다시 입력하세요.',
  blocked: '너무 많이 틀렸어요. {{seconds}}초 후에 다시 시도하세요.',
  digitCount: '{{number}}자리 입력됨',
  deleteDigit: '마지막 숫자 지우기',
  useBiometrics: '지문 또는 얼굴로 잠금 해제',
  prompt: 'Chalkbook 잠금 해제',
  usePasscode: '비밀번호 사용',
  forgot: '비밀번호를 잊었어요',
  resetPrompt: '새 비밀번호를 설정하려면 본인 확인이 필요해요',
  lostTitle: '새 비밀번호 설정',
  lostHint: '이 휴대폰에서 비밀번호를 읽을 수 없어요. 데이터는 그대로예요.',
  enabled: '잠금을 켰어요',
  disabled: '잠금을 껐어요',
  changed: '비밀번호를 변경했어요',
  saveFailed: '휴대폰에 저장하지 못했어요. 다시 시도해 주세요.',
};
