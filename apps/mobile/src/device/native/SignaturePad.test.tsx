import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import { WebView } from 'react-native-webview';

import { SignaturePad } from './SignaturePad';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => ({
  WebView: ({ ref }: { ref: Ref<unknown> }) => {
    mockUseImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return null;
  },
}));

function postWebViewMessage(data: string): void {
  fireEvent(screen.UNSAFE_getByType(WebView), 'message', { nativeEvent: { data } });
}

test('asks for the image after each stroke', () => {
  render(<SignaturePad inkColor="black" onChange={jest.fn()} />);

  postWebViewMessage('END');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
});

test('reports the image', () => {
  const onChange = jest.fn();
  render(<SignaturePad inkColor="black" onChange={onChange} />);

  postWebViewMessage('data:image/png;base64,iVBORw==');

  expect(onChange).toHaveBeenCalledWith('data:image/png;base64,iVBORw==');
});
