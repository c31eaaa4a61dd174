// A browser scrolls even a clipping view to reveal a focused input, which would displace a sheet
// that is still sliding in. On a phone only scroll views scroll.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true }
);
