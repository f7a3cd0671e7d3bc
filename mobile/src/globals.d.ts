declare module '*.png' {
  const assetId: number;
  export default assetId;
}

interface FormData {
  /** React Native uploads a local file from its URI. */
  append(name: string, value: Blob | { uri: string; name: string; type: string }): void;
}
