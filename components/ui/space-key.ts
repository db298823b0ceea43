const CONTROLS = ['checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]:not(input)`).join();

/** react-native-web answers Space on buttons only. Keyboard users expect it on these controls too. */
export function pressWithSpace(): void {
  document.addEventListener('keydown', (event) => {
    const { key, target, repeat } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROLS)) return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
