import type { Transaction } from '@/core/database/Database';
import { MAX_BINDER_DEPTH } from '@/models/binderTree';
import { ensureBinder, repairReference } from './repairs';

interface ParentLink {
  id: string;
  parentId: string;
  clock: number;
}

/** Returns the links of a cycle, or of a chain that exceeds `MAX_BINDER_DEPTH`; otherwise an empty array. */
function findInvalidChain(links: Map<string, ParentLink>, start: ParentLink): ParentLink[] {
  const chain: ParentLink[] = [];
  for (let link: ParentLink | undefined = start; link; link = links.get(link.parentId)) {
    if (chain.includes(link)) return chain.slice(chain.indexOf(link));
    chain.push(link);
  }
  return chain.length >= MAX_BINDER_DEPTH ? chain.slice(0, MAX_BINDER_DEPTH) : [];
}

/** Removes cycles, excess depth and deleted parents by moving binders to the top level. The newest move is kept. */
export async function repairBinderTree(transaction: Transaction): Promise<void> {
  const rows = await transaction.query<ParentLink>(
    `SELECT binders.id, parentId, coalesce(json_extract(fieldClocks, '$.parentId'), 0) AS clock
     FROM binders JOIN row_versions ON tableName = 'binders' AND row_versions.id = binders.id
     WHERE parentId IS NOT NULL ORDER BY binders.id`,
  );
  const links = new Map(rows.map((link) => [link.id, link]));
  async function removeLink({ id }: ParentLink): Promise<void> {
    links.delete(id);
    await repairReference(transaction, { table: 'binders', id }, 'parentId', null);
  }

  for (const link of rows) {
    if (!(await ensureBinder(transaction, link.parentId))) await removeLink(link);
  }
  for (const link of rows) {
    while (links.has(link.id)) {
      const [oldestLink] = findInvalidChain(links, link).sort(
        (first, second) => first.clock - second.clock || (first.id < second.id ? -1 : 1),
      );
      if (!oldestLink) break;
      await removeLink(oldestLink);
    }
  }
}
