// The dev panel shows a control for each setting exported here.
export { networkSetting } from './adapters/network';
export { chipSetting } from './adapters/nfc';
export { biometricsSetting } from './adapters/security';
