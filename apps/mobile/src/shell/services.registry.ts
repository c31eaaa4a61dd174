// Each component exported here is mounted, above all screens, while a user is signed in.
export { ProfileRefresh } from '@/session/ProfileRefresh';
