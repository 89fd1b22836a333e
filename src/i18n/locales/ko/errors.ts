import type { Translation } from '../../translation';
import type * as en from '../en/errors';

export const errors: Translation<typeof en.errors> = {
  required: '필수 항목이에요.',
  invalidValue: '입력한 값을 확인해 주세요.',
  nameTooLong: '120자 이내로 입력해 주세요.',
  textTooLong: '10,000자 이내로 입력해 주세요.',
  invalidPhone: '6~15자리 전화번호를 입력해 주세요.',
  invalidEmail: 'name@example.com 형식으로 입력해 주세요.',
  invalidAmount: '0~9,999,999,999 사이의 금액을 통화의 소수 자릿수에 맞게 입력해 주세요.',
  amountIsZero: '0보다 큰 금액을 입력해 주세요.',
  invalidDuration: '15~480분 사이로 입력해 주세요.',
  invalidSessionCount: '1~200회 사이로 입력해 주세요.',
  invalidQuantity: '수량은 1~999 사이로 입력해 주세요.',
  invalidValidity: '1~3,650일로 입력하거나 비워 두세요.',
  invalidDate: '2000년~2100년 사이의 날짜를 선택해 주세요.',
  endBeforeStart: '종료일은 시작일보다 빠를 수 없어요.',
  dueBeforeIssue: '납부 기한은 발행일보다 빠를 수 없어요.',
  recordNotFound: '삭제된 항목이에요.',
  storageFailed:
    '저장 공간을 사용할 수 없어 아무것도 바뀌지 않았어요. 여유 공간을 확인하고 다시 시도해 주세요.',
  databaseTooNew: '더 최신 버전의 Chalkbook에서 저장한 데이터예요. 앱을 업데이트해 주세요.',
  linkFailed: '이 항목을 열 수 있는 앱이 없어요.',
  shareFailed: '공유하지 못했어요. 아무것도 전송되지 않았어요.',
  printFailed: '인쇄하지 못했어요.',
  totalTooLarge: '청구서 금액은 9,999,999,999를 넘을 수 없어요.',
  invoiceEmpty: '먼저 청구 항목을 추가해 주세요.',
  invoiceVoid: '취소된 청구서예요.',
  invoiceNotDraft: '더 이상 초안이 아니에요. 항목은 ‘청구서 정정’에서 바꿔 주세요.',
  invoiceNotIssued: '발행된 청구서만 정정할 수 있어요.',
  invoiceNumbered: '번호가 있는 청구서는 취소만 할 수 있고 삭제할 수 없어요.',
  invoiceNotNumbered: '아직 번호가 없는 초안이에요. 취소 대신 삭제해 주세요.',
  refundExceedsCredit: '이월 금액 {{amount}}까지만 환불할 수 있어요.',
  refundsExceedPayments: '환불액이 납부액보다 많아져요. 환불을 먼저 수정해 주세요.',
  sessionCancelled: '휴강한 수업이에요. 출석을 체크하려면 휴강을 취소해 주세요.',
  studentNotOnRoster: '그 학생은 더 이상 이 수업에 없어요.',
  makeupNotReinstatable: '‘결석과 보강’에서 보강을 다시 잡아 주세요.',
  makeupAlreadyMarked: '보강 출석을 이미 체크했어요. 그 체크를 먼저 취소해 주세요.',
  makeupUnavailable: '그 보강은 취소됐어요.',
  studentAlreadyInMakeup: '이 학생은 이미 그 보강에 들어 있어요.',

  backupEmpty: '빈 파일이에요. 백업을 다시 내보낸 뒤 새 파일을 선택해 주세요.',
  backupForeign: 'Chalkbook 백업 파일이 아니에요. ‘백업하고 내보내기’로 만든 파일을 선택해 주세요.',
  backupTooNew: '더 최신 버전의 Chalkbook에서 만든 백업이에요. 앱을 업데이트한 뒤 복원해 주세요.',
  backupIncomplete: '백업의 일부가 빠져 있어요. 복사나 다운로드가 끝나지 않았을 수 있어요.',
  backupCorrupt: '백업이 손상되어 읽을 수 없어요. 다른 백업을 사용해 보세요.',
  backupDuplicateRecord: '백업이 손상되었어요. 같은 기록이 두 번 들어 있어요. 다른 백업을 사용해 보세요.',
  backupMissingRecord: '백업이 손상되었어요. 필요한 학생 등의 기록이 없어요. 다른 백업을 사용해 보세요.',
  backupInconsistent:
    '백업이 손상되었어요. 출석, 청구서, 납부 내역이 맞지 않아요. 다른 백업을 사용해 보세요.',
  backupInvalidImage: '백업이 손상되었어요. 올바르지 않은 이미지가 있어요. 다른 백업을 사용해 보세요.',
  backupTooLarge: '2GB가 넘는 파일은 Chalkbook 백업이 아니에요.',
  backupSizeExceeded: '백업이 2GB를 넘어요. 오래된 영수증 사진을 지운 뒤 다시 시도해 주세요.',
  backupNotVerified: '새 백업이 검사를 통과하지 못해 보관하지 않았어요. 이전 백업은 그대로예요.',
  backupInterrupted: '백업하는 동안 데이터가 계속 바뀌었어요. 다시 시도해 주세요.',
  backupUnreadable: '파일을 열지 못했어요. 휴대폰에 먼저 저장한 뒤 다시 선택해 주세요.',
  backupFileMissing: '이 백업 파일이 휴대폰에 없어요.',

  sessionNeedsStudent: '학생을 한 명 이상 선택해 주세요.',
  markedSessionMoved: '출석을 체크한 수업은 날짜를 바꿀 수 없어요. 먼저 출석 체크를 취소해 주세요.',
  markedSessionRepriced: '출석을 체크한 수업은 수업료를 바꿀 수 없어요. 먼저 출석 체크를 취소해 주세요.',
  markedStudentRemoved: '{{name}} 학생은 출석이 체크되어 있어요. 먼저 체크를 취소해 주세요.',
  markedSessionDeleted: '출석을 체크한 수업은 삭제할 수 없어요. 먼저 휴강해 주세요.',
  recurringSessionDeleted: '정기 수업은 휴강할 수 있지만 삭제할 수는 없어요.',

  classHasHistory: '이 수업에는 출결, 월 수강료 또는 수강권 기록이 있어 삭제할 수 없어요.',
  monthBilledPerSession:
    '이미 회당 수업료로 계산한 수업이 있어요. 월 수강료를 {{date}}부터 적용하거나, 먼저 그 출석 체크를 취소해 주세요.',
  monthBilledByFee: '그달은 이미 월 수강료가 적용됐어요. {{date}}부터 적용할 수 있어요.',

  receiptNeedsPaidInvoice: '아직 완납되지 않은 청구서예요. 영수증은 납부 건별로 발행할 수 있어요.',
  reminderNeedsAmountDue: '이 청구서에는 미납액이 없어요.',
  brandingImageUnreadable: '로고나 QR 이미지를 읽을 수 없어요. 설정의 ‘문서 디자인’에서 다시 선택해 주세요.',

  photoAccessDenied: '사진 접근이 허용되지 않았어요. 이미지를 추가하려면 휴대폰 설정에서 허용해 주세요.',
  imagePickFailed: '이미지를 추가하지 못했어요. 다른 이미지를 선택하거나 저장 공간을 확인해 주세요.',

  siblingRequired: '다른 학생을 선택해 주세요.',

  expiryTooEarly: '구매일 또는 마지막 사용일인 {{date}} 이후로 선택해 주세요.',

  planDateRequired: '시간이나 알림에는 날짜가 필요해요.',

  notificationsFailed: '알림 설정을 열 수 없어요.',

  invalidPaymentTerm: '0~365일 사이로 입력해 주세요.',
  invalidInvoiceNumber: '1~99,999,999 사이의 숫자만 입력해 주세요.',
  invoiceNumberTooLow: '번호는 올릴 수만 있어요. {{number}} 이상을 입력해 주세요.',
  invalidIban: '올바른 IBAN이 아니에요. 오타가 없는지 확인해 주세요.',
  ibanOutsideSepa: 'SEPA 지역 밖의 IBAN이에요. 내 QR 이미지를 사용해 주세요.',
  invalidBic: '8자 또는 11자의 BIC를 입력하거나 비워 두세요.',
  invalidBankAccountNumber: '계좌번호를 숫자나 영문 4~19자로 입력해 주세요.',
  accountHolderTooLong: '70자 이내로 입력해 주세요.',

  csvFileTooLarge: '파일이 5MB를 넘어요. 명단을 여러 파일로 나눠 주세요.',
  csvTooManyRows: '파일이 5,000행을 넘어요. 명단을 여러 파일로 나눠 주세요.',
  csvNotUtf8:
    'UTF-8 CSV 파일이 아니에요. Excel의 ‘다른 이름으로 저장’에서 ‘CSV UTF-8’을 고른 뒤 그 파일을 선택해 주세요.',
  csvEmpty: '이 파일에는 학생이 없어요.',
  csvReadFailed: '파일을 열지 못했어요. 휴대폰에 사본을 저장한 뒤 다시 시도해 주세요.',

  studentHasDebt: '{{name}} 학생은 미납액({{amount}})이 있어 삭제할 수 없어요.',
  studentHasCredit: '{{name}} 학생은 이월 금액({{amount}})을 환불해야 삭제할 수 있어요.',
  studentHasDraft: '{{name}} 학생은 청구서 초안을 정산하거나 지워야 삭제할 수 있어요.',

  teacherHasTaught: '{{name}} 강사는 진행한 수업이 있어 삭제할 수 없고 보관만 할 수 있어요.',
  teacherPayIsZero: '이 달에는 기록할 강사료가 없어요.',
};
