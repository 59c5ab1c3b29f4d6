declare module '*.bcmap' {
  const asset: number;
  export default asset;
}

declare module 'core-js/es/*';
