export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}
