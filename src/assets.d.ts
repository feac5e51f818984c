declare module '*.png' {
  /** Metro's identifier for a bundled image. */
  const assetId: number;
  export default assetId;
}
