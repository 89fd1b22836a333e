import type { Translation } from '../../translation';
import type * as en from '../en/studentImport';

export const studentImport: Translation<typeof en.studentImport> = {
  title: '학생 가져오기',
  intro: {
    title: '학생 명단을 가져오세요',
    hint: 'Excel, Google 스프레드시트, Google 주소록, TutorBird, My Music Staff의 CSV 파일을 선택하세요. 추가하기 전에 확인할 수 있어요.',
    limits: '“CSV UTF-8” 형식, 5MB·5,000행까지 가능해요.',
  },
  chooseFile: '파일 선택',
  chooseOtherFile: '다른 파일 선택',
  columns: {
    title: '열 지정',
    change: '열 지정 변경',
    summary: '{{total}}개 열 중 {{used}}개 사용',
    unnamed: '{{number}}번째 열',
    hasHeader: '제목 행이 있어요',
    skipped: '가져오지 않음',
    nameMissing: '학생 이름이 있는 열을 선택해 주세요.',
  },
  roles: {
    name: '성명',
    firstName: '이름',
    middleName: '중간 이름',
    lastName: '성',
    leadingLastName: '성(앞에 표기)',
    guardianName: '학부모 이름',
    guardianLastName: '학부모 성',
    phone: '전화번호',
    guardianPhone: '학부모 전화번호',
    email: '이메일',
    guardianEmail: '학부모 이메일',
    notes: '메모',
    status: '상태',
    familyId: '가족 번호',
    familyName: '가족',
  },
  tabs: {
    new: '신규 ({{number}})',
    duplicates: '중복 ({{number}})',
    unreadable: '오류 ({{number}})',
  },
  empty: {
    new: '이 파일에는 새 학생이 없어요.',
    duplicates: '중복이 없어요.',
    unreadable: '모든 행을 읽었어요.',
  },
  sibling: '형제자매',
  duplicateReasons: {
    stored: '이미 등록되어 있어요',
    repeated: '파일 안에서 반복돼요',
  },
  rowNumber: '{{number}}행',
  reasons: {
    missingName: '이름이 없어요.',
    invalidPhone: '“{{value}}”은(는) 전화번호가 아니에요.',
    invalidEmail: '“{{value}}”은(는) 이메일 주소가 아니에요.',
    nameTooLong: '120자를 넘는 이름이 있어요.',
    textTooLong: '메모가 10,000자를 넘어요.',
    extraCells: '제목보다 칸이 더 많아요.',
    brokenQuotes: '따옴표가 닫히지 않아 뒤의 행도 빠졌을 수 있어요.',
  },
  unreadableWarning_other: '읽을 수 없는 {{count}}행은 제외돼요.',
  submit_other: '{{count}}명 가져오기',
  imported_other: '{{count}}명을 가져왔어요',
};

export const studentImportErrors: Translation<typeof en.studentImportErrors> = {
  csvFileTooLarge: '파일이 5MB를 넘어요. 명단을 여러 파일로 나눠 주세요.',
  csvTooManyRows: '파일이 5,000행을 넘어요. 명단을 여러 파일로 나눠 주세요.',
  csvNotUtf8:
    'UTF-8 CSV 파일이 아니에요. Excel의 ‘다른 이름으로 저장’에서 “CSV UTF-8”을 고른 뒤 그 파일을 선택해 주세요.',
  csvEmpty: '이 파일에는 학생이 없어요.',
  csvReadFailed: '파일을 열지 못했어요. 휴대폰에 사본을 저장한 뒤 다시 시도해 주세요.',
};

export const studentImportConsequences: Translation<typeof en.studentImportConsequences> = {};
