declare module 'virtual:place-labels-url' {
  const url: string;
  export default url;
}
