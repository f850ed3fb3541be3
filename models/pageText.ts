import type { Rectangle, Size } from './page';

export interface TextLine extends Rectangle {
  text: string;
}

/** Positioned text of one page. Lines use the same unit as `width` and `height`. */
export interface PageText extends Size {
  lines: TextLine[];
}
