export const en = {
  tab: 'Home',
  attention: 'Waiting for you',
  nothingWaiting: { title: 'All caught up', message: 'Nothing is waiting in this branch.' },
};
