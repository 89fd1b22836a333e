import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: '학생',
    add: '학생 추가',
    search: '이름, 학부모, 전화, 이메일',
    filters: {
      active: '전체',
      owing: '미납',
      archived: '보관됨',
    },
    empty: {
      active: {
        title: '아직 학생이 없어요',
        hint: '가르치는 학생을 추가해 보세요.',
      },
      owing: {
        title: '미납이 없어요',
        hint: '미납이 있는 학생이 여기에 표시돼요.',
      },
      archived: {
        title: '보관된 학생이 없어요',
        hint: '보관한 학생이 여기에 표시돼요.',
      },
    },
  },
  editor: {
    createTitle: '새 학생',
    editTitle: '학생 수정',
    contactSection: '연락처',
    guardianName: '학부모',
    guardianHint: '청구서의 받는 분으로 표시돼요.',
  },
};

export const studentsErrors: Translation<typeof en.studentsErrors> = {};

export const studentsConsequences: Translation<typeof en.studentsConsequences> = {};
