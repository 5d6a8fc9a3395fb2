/** The path of the reader's weights, which the bundler copies beside its output. */
declare const path: string;
export default path;
