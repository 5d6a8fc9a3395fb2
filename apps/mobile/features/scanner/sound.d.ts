declare module '*.wav' {
  /** Metro's id for the asset. */
  const asset: number;
  export default asset;
}
