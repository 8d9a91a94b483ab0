declare module '*.css';

// On the web, Metro resolves these assets to their URLs.
declare module '*.ttf' {
  const url: string;
  export default url;
}
declare module '*.svg' {
  const url: string;
  export default url;
}
