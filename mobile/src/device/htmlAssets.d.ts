declare module '*.html' {
  /** The id under which Metro registers the file as an asset. */
  const assetId: number;
  export default assetId;
}
