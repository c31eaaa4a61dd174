import type { Network } from '@/device/network';

import { createDevSetting } from '../devSetting';

export const networkSetting = createDevSetting('network', 'Network', ['online', 'offline']);

// Only changes are followed: `navigator.onLine` is false on a host that has just a loopback interface.
window.addEventListener('online', () => networkSetting.setValue('online'));
window.addEventListener('offline', () => networkSetting.setValue('offline'));

export const network: Network = {
  subscribe(listener) {
    const reportState = () => listener(networkSetting.getValue() === 'online');
    reportState();
    return networkSetting.subscribe(reportState);
  },
};
