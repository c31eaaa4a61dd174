export { MysoftCard } from './MysoftCard';
export { NotConnectedNotice } from './NotConnectedNotice';
export { useIntegratorConnection } from './queries';
