export { AccountActions, ConnectAction } from './ConnectionActions';
export { IntegrationCard } from './IntegrationCard';
export { useSmsIntegration } from './queries';
