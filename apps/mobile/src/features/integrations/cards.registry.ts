import type { ComponentType } from 'react';

import { MysoftCard } from '@/features/integrator';

import { SmsCard } from './SmsCard';

/** The cards of the Integrations screen, from top to bottom. */
export const integrationCards: readonly ComponentType[] = [SmsCard, MysoftCard];
