import { useEffect, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { useMapPage } from '../../stations/useMapPage';
import { LoadingState } from '../ui/LoadingState';

export function StationMap(props) {
  const webViewRef = useRef(null);
  const { pageUri, pageState, handlePageMessage } = useMapPage(props);

  useEffect(() => {
    if (pageState)
      webViewRef.current.injectJavaScript(`window.postMessage(${JSON.stringify(pageState)}, '*'); true;`);
  }, [pageState]);

  if (!pageUri) return <LoadingState />;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      scrollEnabled={false}
      onMessage={(event) => handlePageMessage(JSON.parse(event.nativeEvent.data))}
      onContentProcessDidTerminate={() => webViewRef.current.reload()}
    />
  );
}
