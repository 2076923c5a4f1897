/** Metro turns these files into asset ids. */
declare module '*.pack' {
  const id: number;
  export default id;
}
declare module '*.jpg' {
  const id: number;
  export default id;
}
declare module '*.png' {
  const id: number;
  export default id;
}
