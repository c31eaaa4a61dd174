export { SetupList } from './SetupList';
export { useUsers } from './queries';
