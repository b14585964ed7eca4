const GS_CODE = 29;

/**
 * Types `~` into the focused field for the keys that scanners send in place of
 * GS, which a field would drop: Ctrl+], F8 and Alt+029.
 */
export function translateSeparatorKeys() {
  let altCode = '';

  function translate(event) {
    const { key, code, altKey, ctrlKey, target } = event;
    // Without Num Lock, only the code names the digit.
    const digit = altKey && (/^Numpad(\d)$/.exec(code) ?? /^(\d)$/.exec(key));
    altCode = digit ? altCode + digit[1] : '';
    const isSeparator =
      key === 'F8' ||
      Number(altCode) === GS_CODE ||
      (ctrlKey && !altKey && (key === ']' || code === 'BracketRight'));

    if ((digit || isSeparator) && target.matches('input:read-write')) {
      event.preventDefault();
      if (isSeparator) {
        const { selectionStart, selectionEnd } = target;
        target.setRangeText('~', selectionStart, selectionEnd, 'end');
        target.dispatchEvent(new Event('input', { bubbles: true }));
      }
    }
  }

  document.addEventListener('keydown', translate, { capture: true });
}
