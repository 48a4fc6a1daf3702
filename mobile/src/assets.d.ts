/** Metro turns a file into a handle on a phone, and into its address on web. */
declare module '*.png' {
  const image: number;
  export default image;
}
