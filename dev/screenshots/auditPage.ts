/** Runs in the page. Lists visible controls that lack a name or size, and text that is cut off. */
export function auditPage(): string[] {
  const minTargetSize = 43.5;
  const problems: string[] = [];
  const controlSelector =
    'input, [role="button"], [role="radio"], [role="switch"], [role="checkbox"]';

  for (const element of document.querySelectorAll<HTMLElement>(
    `${controlSelector}, [dir="auto"]`,
  )) {
    if (element.closest('[aria-hidden="true"]') || !element.checkVisibility()) continue;
    const name = element.getAttribute('aria-label') ?? element.innerText.trim();
    const { width, height, left, right } = element.getBoundingClientRect();

    if (element.matches(controlSelector)) {
      if (!name) problems.push(`control without a name: ${element.outerHTML.slice(0, 80)}`);
      if (width < minTargetSize || height < minTargetSize) {
        problems.push(`target of ${Math.round(width)} × ${Math.round(height)}: "${name}"`);
      }
    } else if (name && (left < -1 || right > window.innerWidth + 1)) {
      problems.push(`text outside the screen: "${name}"`);
    }
  }
  return problems;
}
