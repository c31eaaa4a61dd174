// A browser scrolls even a clipping view to reveal a focused input, which would displace a sheet
// that is still sliding in. On a phone only scroll views scroll.
document.addEventListener(
  'scroll',
  ({ target }) => {
    // Assigning scrollTop would also cancel a smooth horizontal scroll.
    if (!(target instanceof HTMLDivElement) || target.scrollTop === 0) return;
    if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  },
  { capture: true }
);
