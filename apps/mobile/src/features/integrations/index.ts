export { IntegrationCard } from './IntegrationCard';
export { useSmsIntegration } from './queries';
