import type { Binder } from './binder';

type BinderNode = Pick<Binder, 'id' | 'parentId'>;

/** A root binder has depth 1. */
export const MAX_BINDER_DEPTH = 3;

export type ParentError = 'unknownParent' | 'cycle' | 'tooDeep';

/** Returns the binders from the root down to `binderId`, or an empty array for an unknown id. */
export function getBinderPath<Node extends BinderNode>(binders: Node[], binderId: string | null): Node[] {
  const binder = binders.find(({ id }) => id === binderId);
  return binder ? [...getBinderPath(binders, binder.parentId), binder] : [];
}

/** Returns "Utilities › Energy" for the result of `getBinderPath`. */
export function formatBinderPath(path: Pick<Binder, 'name'>[]): string {
  return path.map(({ name }) => name).join(' › ');
}

/** A `parentId` of null returns the root binders. */
export function getChildBinders<Node extends BinderNode>(binders: Node[], parentId: string | null): Node[] {
  return binders.filter((binder) => binder.parentId === parentId);
}

/** Returns the descendants of `parentId` in depth-first order; null returns every binder. */
export function getDescendantBinders<Node extends BinderNode>(
  binders: Node[],
  parentId: string | null,
): Node[] {
  return getChildBinders(binders, parentId).flatMap((binder) => [
    binder,
    ...getDescendantBinders(binders, binder.id),
  ]);
}

/** Returns 1 for a binder without children. */
function getSubtreeHeight(binders: BinderNode[], binderId: string): number {
  const childHeights = getChildBinders(binders, binderId).map(({ id }) => getSubtreeHeight(binders, id));
  return 1 + Math.max(0, ...childHeights);
}

/** Returns why `parentId` cannot be the parent of `binderId`, or null if it can. `binderId` is null for a new binder. */
export function getParentError(
  binders: BinderNode[],
  binderId: string | null,
  parentId: string | null,
): ParentError | null {
  if (parentId === null) return null;
  const parentPath = getBinderPath(binders, parentId);
  if (parentPath.length === 0) return 'unknownParent';
  if (parentPath.some(({ id }) => id === binderId)) return 'cycle';
  const height = binderId === null ? 1 : getSubtreeHeight(binders, binderId);
  return parentPath.length + height > MAX_BINDER_DEPTH ? 'tooDeep' : null;
}

/** Returns why the documents and children of `binderId` cannot move into `targetId`, or null if they can. */
export function getContentTargetError(
  binders: BinderNode[],
  binderId: string,
  targetId: string,
): ParentError | null {
  const targetPath = getBinderPath(binders, targetId);
  if (targetPath.length === 0) return 'unknownParent';
  if (targetPath.some(({ id }) => id === binderId)) return 'cycle';
  return targetPath.length + getSubtreeHeight(binders, binderId) - 1 > MAX_BINDER_DEPTH ? 'tooDeep' : null;
}
