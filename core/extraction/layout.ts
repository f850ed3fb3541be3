import type { PageText, TextLine } from '@/models/pageText';
import type { PageRegion } from './extraction';

export interface Row {
  text: string;
  firstCellText: string;
  region: PageRegion;
}

/** Groups the lines of each page into rows, from top to bottom. */
export function buildRows(pages: PageText[]): Row[] {
  return pages.flatMap((page, pageIndex) => {
    const groups: [TextLine, ...TextLine[]][] = [];
    for (const line of [...page.lines].sort((first, second) => first.y - second.y)) {
      const group = groups.at(-1);
      if (group && line.y - group[0].y < group[0].height / 2) group.push(line);
      else groups.push([line]);
    }
    return groups.map((cells) => {
      const [firstCell] = cells.sort((first, second) => first.x - second.x);
      const { x, y, width, height } = cells.at(-1) ?? firstCell;
      return {
        text: cells.map(({ text }) => text).join(' '),
        firstCellText: firstCell.text,
        region: {
          pageIndex,
          x: x / page.width,
          y: y / page.height,
          width: width / page.width,
          height: height / page.height,
        },
      };
    });
  });
}
