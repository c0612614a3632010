import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../components';

// WebView hands a URL outside originWhitelist to the system, which would let a page open other apps.
const ALL_ORIGINS = ['*'];

// Android ignores mediaCapturePermissionGrantType, so SourcePagePackage.kt denies capture and then enables scripts.
const IS_JAVASCRIPT_ENABLED_BY_PROP = Platform.OS !== 'android';

function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

function SingleWindowWebView({ url, onNavigate, onLoadEnd, onError }: WebPageProps): ReactElement {
  const [sourceUrl, setSourceUrl] = useState(url);
  return (
    <WebView
      source={{ uri: sourceUrl }}
      incognito
      javaScriptEnabled={IS_JAVASCRIPT_ENABLED_BY_PROP}
      allowsBackForwardNavigationGestures
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isWebUrl(request.url)}
      onOpenWindow={({ nativeEvent }) => {
        if (isWebUrl(nativeEvent.targetUrl)) setSourceUrl(nativeEvent.targetUrl);
      }}
      onNavigationStateChange={(state) => {
        if (isWebUrl(state.url)) onNavigate(state.url);
      }}
      onLoadEnd={() => onLoadEnd()}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}

export function NativeWebPage(props: WebPageProps): ReactElement | null {
  // Android does not call onShouldStartLoadWithRequest for the first load.
  return isWebUrl(props.url) ? <SingleWindowWebView key={props.url} {...props} /> : null;
}
