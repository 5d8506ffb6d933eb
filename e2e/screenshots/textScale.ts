/** The part of a React fiber that holds a component's props. React Native Web does not put these two in the DOM. */
interface Fiber {
  return: Fiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/**
 * Runs in the page. Multiplies font sizes and line heights by `fontScale`, up to each component's
 * `maxFontSizeMultiplier`, as a phone's text size setting does. Each call replaces the effect of the previous one.
 */
export function scaleText(fontScale: number): void {
  function getMaxScale(element: Element): number {
    let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
    }
    return 1
  }

  document.querySelector('#text-scale')?.remove()
  if (fontScale === 1) return

  const elements = document.querySelectorAll<HTMLElement>('[dir], [dir] > span, [dir] > a, input, textarea')
  const rules = Array.from(elements, (element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    const scale = Math.min(fontScale, getMaxScale(element))
    element.dataset.textIndex = String(index)
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`
  })
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') })
  )
}
