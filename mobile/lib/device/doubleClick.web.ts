/**
 * A browser changes screens at once, so the second half of a double click lands on whatever has
 * taken the first control's place, which may be a button that pays. That half is dropped.
 */
export function dropStrayClicks(): void {
  let clicked: Element | null = null
  const check = (click: MouseEvent): void => {
    const control = click.target instanceof Element ? click.target.closest('[tabindex]') : null
    if (click.detail > 1 && control !== clicked) click.stopPropagation()
    else clicked = control
  }
  window.addEventListener('click', check, {capture: true})
}
