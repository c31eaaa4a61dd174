export { MysoftCard } from './MysoftCard';
