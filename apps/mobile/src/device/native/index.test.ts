const mockEvaluateOnnxRuntime = jest.fn(() => ({}));

jest.mock('onnxruntime-react-native', () => mockEvaluateOnnxRuntime());
jest.mock('./apiUrl', () => ({ getApiUrl: () => 'https://miyar.example' }));
// These libraries need their native modules at import.
jest.mock('react-native-nfc-manager', () => ({ NfcAdapter: {}, NfcError: {} }));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-signature-canvas', () => ({}));

test('importing the adapters does not evaluate ONNX Runtime', () => {
  jest.requireActual('./index');

  expect(mockEvaluateOnnxRuntime).not.toHaveBeenCalled();
});
