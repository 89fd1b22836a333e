import type { Translation } from '../../translation';
import type * as en from '../en/backups';

export const backups: Translation<typeof en.backups> = {
  title: '백업',
  restoreBackup: '백업에서 복원',
  backUpAndExport: '백업하고 내보내기',
  backUpOnly: '이 휴대폰에만 백업',
  created: '백업했어요',
  dateTime: '{{date}} {{time}}',
  invoiceCount_other: '청구서 {{count}}건',
  kilobytes: '{{size}}KB',
  megabytes: '{{size}}MB',
  status: {
    exported: '모두 내보냈어요',
    exportedHint: '마지막으로 내보낸 뒤 바뀐 내용이 없어요.',
    unexported: '내보내지 않은 변경이 있어요',
    due: '백업을 내보낼 때예요',
    unexportedHint: '{{date}} 이후의 변경은 이 휴대폰에만 있어요.',
    advice:
      '휴대폰을 잃어버리면 백업도 함께 사라져요. 파일은 누구나 읽을 수 있으니 컴퓨터나 개인 드라이브로 내보내세요.',
  },
  list: {
    title: '이 휴대폰의 백업',
    empty: '아직 백업이 없어요. 최근 5개가 여기에 보관돼요.',
    rotation: '최근 5개를 보관해요. 여섯 번째를 만들면 가장 오래된 백업이 지워져요.',
    exported: '내보냄',
  },
  export: {
    action: '내보내기',
    title: '파일을 저장했나요?',
    message: '이 휴대폰이 아닌 곳에 저장해야 내보낸 것으로 기록돼요.',
    confirm: '저장했어요',
    cancel: '아직이요',
    done: '백업을 내보냈어요',
  },
  delete: {
    title: '이 백업을 삭제할까요?',
    message: '이 휴대폰에서 삭제돼요. 현재 데이터와 내보낸 파일은 그대로예요.',
    done: '백업을 삭제했어요',
  },
  restore: {
    action: '복원',
    fromFile: '파일에서 복원',
    fromFileHint: '이 휴대폰이나 다른 휴대폰에서 내보낸 백업',
    title: '이 백업을 복원할까요?',
    warning: '현재 데이터가 모두 바뀌어요. 나중에 백업 화면에서 되돌릴 수 있어요.',
    recoveryNote: '열지 못한 데이터는 이 휴대폰에 그대로 남아요.',
    done: '복원했어요',
  },
  counts: {
    studentCount: '학생',
    classCount: '수업',
    sessionCount: '회차',
    invoiceCount: '청구서',
    paymentCount: '납부',
    imageCount: '이미지',
  },
  safetyCopy: {
    undo: '복원 되돌리기',
    redo: '복원 다시 적용',
    hint: '{{dateTime}} 시점의 데이터로 돌아가요',
    message: '{{dateTime}} 시점의 데이터로 돌아가요. 현재 데이터는 예비 사본으로 남아요.',
    done: '데이터를 되돌렸어요',
    delete: '예비 사본 삭제',
    deleteMessage: '{{dateTime}} 시점의 데이터로 더 이상 돌아갈 수 없어요.',
    deleted: '예비 사본을 삭제했어요',
  },
  progress: {
    backingUp: '백업하는 중…',
    checking: '백업을 확인하는 중…',
    hint: 'Chalkbook을 닫지 마세요.',
    percent: '{{percent}}%',
  },
  failure: {
    backup: '백업하지 못했어요',
    restore: '복원하지 못했어요',
    other: '완료하지 못했어요',
  },
  recovery: {
    title: '데이터를 열지 못했어요',
    hint: '데이터는 그대로 있어요. 저장 공간을 확인하고 다시 시도하거나 백업에서 복원하세요.',
    tooNewTitle: 'Chalkbook을 업데이트하세요',
    tooNewHint:
      '더 새로운 버전에서 저장한 데이터이며 그대로 있어요. 앱을 업데이트하거나 백업에서 복원하세요.',
    retryFailed: '아직 열 수 없어요.',
  },
};
