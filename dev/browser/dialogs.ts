function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  style = '',
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = style;
  return element;
}

const A4_WIDTH_PIXELS = 794;

function showDialog(title: string, ...content: HTMLElement[]): Promise<void> {
  const dialog = createElement(
    'dialog',
    { ariaLabel: 'Share sheet' },
    'width: min(90vw, 794px); padding: 12px; border: 0; border-radius: 16px; font: 15px system-ui',
  );
  const closeButton = createElement(
    'button',
    { textContent: 'Close preview', onclick: () => dialog.close() },
    'width: 100%; min-height: 44px; margin-top: 12px',
  );
  dialog.append(
    createElement('p', { textContent: title }, 'margin: 0 0 12px; font-weight: 700'),
    ...content,
    closeButton,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export function showDocument(fileName: string, html: string): Promise<void> {
  const zoom = Math.min(1, (window.innerWidth * 0.9 - 24) / A4_WIDTH_PIXELS);
  const style = `box-sizing: border-box; width: ${A4_WIDTH_PIXELS}px; height: 1123px; padding: 56px; border: 1px solid #ccc; zoom: ${zoom}`;
  return showDialog(fileName, createElement('iframe', { title: 'Document', srcdoc: html }, style));
}

export function showText(message: string): Promise<void> {
  return showDialog(
    'Text',
    createElement('pre', { textContent: message }, 'white-space: pre-wrap; font: inherit'),
  );
}

export function showDownload(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  return showDialog(
    fileName,
    createElement('a', {
      textContent: 'Download',
      download: fileName,
      href: URL.createObjectURL(new Blob([bytes])),
    }),
  );
}

export async function pickFile(
  accept: string,
): Promise<{ name: string; bytes: Uint8Array<ArrayBuffer> } | null> {
  const input = createElement('input', { type: 'file', accept });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
