/** Runs in the page. react-native-web has no font scale, so this applies each text's own scaling props as a phone does. */
function enlargeText(fontScale) {
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')].filter(
    (element) => getComputedStyle(element).fontFamily !== 'ionicons',
  );
  const sizes = elements.map((element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

const keepPage = () => undefined;

/** Launching dominates the capture time, so the variants of one launch each change the open page, in order. */
export const LAUNCHES = [
  { variants: { light: keepPage, dark: (page) => page.emulateMedia({ colorScheme: 'dark' }) } },
  { parameters: { language: 'es', region: 'ES' }, variants: { es: keepPage } },
  { parameters: { language: 'vi', region: 'VN' }, variants: { vi: keepPage } },
  { parameters: { language: 'ja', region: 'JP' }, variants: { ja: keepPage } },
  { parameters: { language: 'ko', region: 'KR' }, variants: { ko: keepPage } },
  {
    parameters: { language: 'es', region: 'ES' },
    viewport: { width: 320, height: 640 },
    variants: { narrow: keepPage },
  },
  { parameters: { fontScale: '2' }, variants: { largeText: (page) => page.evaluate(enlargeText, 2) } },
];
