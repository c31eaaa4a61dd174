export { OrganisationScreen as default } from '@/features/team/OrganisationScreen';
