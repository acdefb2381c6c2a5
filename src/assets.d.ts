/** What Metro makes of an imported font file: an asset id on a phone, an address on the web. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const address: string;
  export default address;
}
