import { html } from './html';

test('interpolated text is escaped', () => {
  expect(html`<p>${'<b>Ana</b> & "Co"'}</p>`.markup).toBe(
    '<p>&lt;b&gt;Ana&lt;/b&gt; &amp; &quot;Co&quot;</p>',
  );
});

test('text cannot close an attribute', () => {
  expect(html`<p title="${`"' onclick=x`}"></p>`.markup).toBe('<p title="&quot;&#39; onclick=x"></p>');
});

test('nested markup is escaped once', () => {
  expect(html`<p>${['&', '<'].map((text) => html`<i>${text}</i>`)}</p>`.markup).toBe(
    '<p><i>&amp;</i><i>&lt;</i></p>',
  );
});

test('false, null and undefined render as nothing, and zero as 0', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
