import { redactNames } from './redactNames';

function redactName(text, hiddenName, keptName = 'Pablo Ortega') {
  return redactNames(text, { hiddenNames: [hiddenName], keptName, placeholder: '[x]' });
}

test.each([
  ['Haruto Sato', 'Haruto Sato led, and Haruto’s answer won.', '[x] led, and [x]’s answer won.'],
  ['Lucía Vidal', 'Lucia and LUCÍA', '[x] and [x]'],
  ['Lucia Muñoz', 'Con Lucía', 'Con [x]'],
  ['ANA RUIZ', 'Ana won', '[x] won'],
  ['Ben Cole', 'sat with ben', 'sat with [x]'],
  ['Will Smith', 'sat with will smith', 'sat with [x]'],
  ['María de la Vega', 'El libro de María de la Vega', 'El libro de [x]'],
  ["Sean O'Neil", 'Ask O’Neil', 'Ask [x]'],
  ['Ji-woo Park', 'Ji-woo was late', '[x] was late'],
  ['Ji-woo Park', 'Jiwoo was late', '[x] was late'],
  ['Nguyễn Minh', 'Minh làm tốt', '[x] làm tốt'],
  ['Trần Văn Bảo', 'Trần Văn Bảo và Bao', '[x] và [x]'],
  ['Lê Anh Văn', 'Văn làm tốt', '[x] làm tốt'],
  ['Nguyen Thi Huong', 'Hường làm tốt', '[x] làm tốt'],
  ['佐藤 陽翔', '陽翔くんと佐藤陽翔さん', '[x]くんと[x]さん'],
  ['佐藤陽翔', '陽翔くん、佐藤さん、佐藤 陽翔', '[x]くん、[x]さん、[x]'],
  ['髙橋さくら', 'サクラちゃんと高橋さん', '[x]ちゃんと[x]さん'],
  ['林 蓮', '蓮くんと林さん', '[x]くんと[x]さん'],
  ['田中ゆい', 'ゆいと練習', '[x]と練習'],
  ['エマ・ワトソン', 'エマさん', '[x]さん'],
  ['김민준', '민준이가 발표했어요', '[x]이가 발표했어요'],
  ['남궁민수', '민수가 왔어요', '[x]가 왔어요'],
  ['김준', '준이가 왔어요', '[x]이가 왔어요'],
  ['Emma', '今日はEmmaさんと', '今日は[x]さんと'],
])('%s is replaced in %j', (name, text, expectedText) => {
  expect(redactName(text, name)).toBe(expectedText);
});

test.each([
  ['Will Smith', 'We will go on'],
  ['Ana Brown', 'Analyse the brown BANANA'],
  ['María de la Vega', 'La tarea es leer. De momento, nada más.'],
  ['Nguyễn Minh', 'Mình học chứng minh'],
  ['Trần Văn Anh', 'Ôn Tiếng Anh và Ngữ Văn'],
  ['Đỗ Thế Bảo', 'Do page 4. The rest is optional.'],
  ['林花子', 'お子さんは森林について書きました'],
  ['佐藤リン', 'りんごの問題'],
  ['김준', '기준이 되는 문제를 준비'],
  ['A (B', 'A plus B'],
])('%s is not mentioned in %j', (name, text) => {
  expect(redactName(text, name)).toBe(text);
});

test.each([
  ['Pablo Ortega', 'Lucía Ortega', 'Pablo Ortega helped Lucía Ortega', 'Pablo Ortega helped [x]'],
  ['Lê Minh Anh', 'Lê Minh Khôi', 'Minh Anh giúp Minh Khôi', 'Minh Anh giúp [x]'],
  ['佐藤陽菜', '佐藤陽翔', '佐藤陽菜さんと陽翔くん', '佐藤陽菜さんと[x]くん'],
  ['김민준', '김민', '김민준과 김민', '김민준과 [x]'],
])('%s stays although %s shares a part of it', (keptName, hiddenName, text, expectedText) => {
  expect(redactName(text, hiddenName, keptName)).toBe(expectedText);
});

test('a mention that fits two hidden names is replaced once', () => {
  const options = { hiddenNames: ['Ana Gil', 'Ana Ruiz'], keptName: 'Pablo', placeholder: '[x]' };

  expect(redactNames('Ask Ana Ruiz', options)).toBe('Ask [x]');
});
