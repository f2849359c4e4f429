// The loaders and constants that build.mjs configures.

declare module '*.pmtiles' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare const WORKER_SOURCE: string;

interface Window {
  ReactNativeWebView: { postMessage(message: string): void };
}
