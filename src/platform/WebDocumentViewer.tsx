import {WebView} from 'react-native-webview';
import type {DocumentViewerProps} from '@services/DocumentViewer';

export function WebDocumentViewer({
  url,
  shouldLoad,
  onProgress,
  onError,
}: DocumentViewerProps) {
  return (
    <WebView
      source={{uri: url}}
      // The library opens other origins externally without asking `shouldLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => shouldLoad(request.url)}
      // On Android, a link to a new window would bypass `shouldLoad` too.
      setSupportMultipleWindows={false}
      javaScriptEnabled={false}
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
