// The dev panel shows a control for each setting exported here.
export { cameraSetting } from './adapters/CardCamera';
export { networkSetting } from './adapters/network';
export { chipSetting } from './adapters/nfc';
export { biometricsSetting } from './adapters/security';
export { specimenSetting } from './adapters/specimens';
