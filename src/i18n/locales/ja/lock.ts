import type { Translation } from '../../translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: 'アプリのロック',
  enable: 'Chalkbookをロック',
  enableHint: '起動時と、1分以上離れたとき',
  change: 'パスコードを変更',
  explanation:
    '端末に指紋や顔が登録されていれば、それで解除できます。ロックがオンの間はアプリの切り替え画面に内容が表示されず、Androidではスクリーンショットも撮れません。書き出したバックアップはロックされません。',
  enter: 'パスコードを入力',
  enterCurrent: '現在のパスコードを入力',
  create: '4〜6桁のパスコードを決めてください',
  repeat: 'もう一度入力してください',
  mismatch: '一致しません。最初からやり直してください。',
  wrong: 'パスコードが違います。入力し直してください。',
  blocked: '入力ミスが続きました。あと{{seconds}}秒お待ちください。',
  digitCount: '{{number}}桁入力済み',
  deleteDigit: '1桁消す',
  useBiometrics: '指紋または顔で解除',
  prompt: 'Chalkbookのロックを解除',
  usePasscode: 'パスコードを使う',
  forgot: 'パスコードを忘れた場合',
  resetPrompt: '新しいパスコードを設定するため本人確認をします',
  lostTitle: '新しいパスコードを設定',
  lostHint: 'この端末でパスコードを読み取れなくなりました。データはそのまま残っています。',
  enabled: 'ロックをオンにしました',
  disabled: 'ロックをオフにしました',
  changed: 'パスコードを変更しました',
  saveFailed: '端末に保存できませんでした。再試行してください。',
};
