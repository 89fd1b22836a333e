import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other: '{{count}}件の出欠と、それに伴う回数の消化・請求・欠席が取り消されます。',
  chargesWaived_other: 'レッスン{{count}}回分（{{amount}}）は請求されません。',
  lessonsRebilled_other:
    '回数券で消化済みの{{count}}回は、別の回数券に移るか、下書きの請求書に追加されます。',
  invoiceVoided: '{{number}}（{{amount}}）は無効になり、含まれる回数券も取り消されます。',
  paymentsReleased: '入金済みの{{amount}}は他の請求書に充当されるか、繰越金になります。',
  draftDeleted: 'この下書き（{{amount}}）は削除され、含まれる回数券も取り消されます。',
  invoiceReplaced:
    '{{name}}さんにはこのレッスン（{{amount}}）を請求済みです。{{number}}を無効にし、このレッスンを除いた請求書を発行します。',
  makeupKept: '{{name}}さんの振替は出欠記録済みです。追加レッスンとして残ります。',
};
