import { execSync } from 'node:child_process';

import { onnxRuntime } from './onnxRuntime';

const mockCreateSession = jest.fn();

jest.mock('onnxruntime-react-native', () => ({
  InferenceSession: { create: (path: string) => void mockCreateSession(path) },
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: () =>
        Promise.resolve({ localUri: 'file:///Application%20Support/model.onnx' }),
    }),
  },
}));

test('opens a bundled model by its decoded path', async () => {
  await onnxRuntime.createSession('detector');

  expect(mockCreateSession).toHaveBeenCalledWith('file:///Application Support/model.onnx');
});

test.each(['android', 'ios'])('the patched native module is autolinked on %s', (platform) => {
  const output = execSync(
    `npx --no -- expo-modules-autolinking react-native-config --platform ${platform} --json`,
    { encoding: 'utf8', stdio: 'pipe' }
  );

  expect(JSON.parse(output)).toHaveProperty([
    'dependencies',
    'onnxruntime-react-native',
    'platforms',
    platform,
  ]);
});
