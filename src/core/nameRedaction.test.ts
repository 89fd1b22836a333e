import { redactNames } from './nameRedaction';

function redactName(text, hiddenName, keptName = 'Pablo Ortega') {
  return redactNames(text, { hiddenNames: [hiddenName], keptName, placeholder: '[x]' });
}

test.each([
  ['Haruto Sato', 'Haruto Sato led, and Haruto’s answer won.', '[x] led, and [x]’s answer won.'],
  ['Lucía Vidal', 'Lucia and LUCÍA', '[x] and [x]'],
  ['Ji-woo Park', 'Ji-woo was late', '[x] was late'],
  ['Nguyễn Minh', 'Minh làm tốt', '[x] làm tốt'],
  ['佐藤 陽翔', '陽翔くんと佐藤陽翔さん', '[x]くんと[x]さん'],
  ['김민준', '민준이가 발표했어요', '[x]이가 발표했어요'],
  ['Emma', '今日はEmmaさんと', '今日は[x]さんと'],
])('a mention of %s is replaced', (name, text, expectedText) => {
  expect(redactName(text, name)).toBe(expectedText);
});

test.each([
  ['Will Smith', 'We will go on'],
  ['Ana Ruiz', 'Analyse the BANANA'],
  ['Nguyễn Minh', 'Mình học chứng minh'],
  ['A (B', 'A plus B'],
])('words that only resemble %s stay', (name, text) => {
  expect(redactName(text, name)).toBe(text);
});

test("a sibling's shared surname stays", () => {
  expect(redactName('Pablo Ortega helped Lucía', 'Lucía Ortega')).toBe('Pablo Ortega helped [x]');
});
