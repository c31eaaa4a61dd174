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
