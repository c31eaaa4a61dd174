export { SetupList } from './SetupList';
