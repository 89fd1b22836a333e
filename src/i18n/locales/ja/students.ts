import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: '生徒',
    add: '生徒を追加',
    search: '名前・保護者・電話・メール',
    filters: {
      active: 'すべて',
      owing: '未納あり',
      archived: 'アーカイブ',
    },
    empty: {
      active: {
        title: '生徒がまだいません',
        hint: '教えている生徒を追加しましょう。',
      },
      owing: {
        title: '未納はありません',
        hint: '未納のある生徒がここに表示されます。',
      },
      archived: {
        title: 'アーカイブは空です',
        hint: 'アーカイブした生徒がここに表示されます。',
      },
    },
  },
  editor: {
    createTitle: '生徒の追加',
    editTitle: '生徒の編集',
    contactSection: '連絡先',
    guardianName: '保護者',
    guardianHint: '請求書の宛名になります。',
  },
};

export const studentsErrors: Translation<typeof en.studentsErrors> = {};

export const studentsConsequences: Translation<typeof en.studentsConsequences> = {};
